import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotify, useReportError } from './NoticeContext.js';
import { useServices } from './ServicesContext.js';
import useQueueActions from './useQueueActions.js';

const naturalOrder = new Intl.Collator(undefined, { numeric: true });

/** The ways that pictures come into the queue. */
export default function useImport() {
    const { files, photos } = useServices();
    const { addPicks } = useQueueActions();
    const notify = useNotify();
    const report = useReportError();
    const { t } = useTranslation();

    return useMemo(() => {
        function receive({ picks = [], skipped = 0, denied = false }) {
            addPicks([...picks].sort((a, b) => naturalOrder.compare(a.name, b.name)));
            if (skipped > 0) notify({ text: t('queue.skipped', { count: skipped }) });
            if (denied) {
                const action = { label: t('start.openSettings'), onPress: photos.openSettings };
                notify({ text: t('start.denied'), tone: 'warning', action });
            }
        }
        return {
            receive,
            fromPhotos: () => photos.pick().then(receive, report),
            fromFiles: () => files.pickPictures().then(receive, report),
            fromSample: (sample) =>
                files.pickOfAsset(sample).then((pick) => receive({ picks: [pick] }), report),
        };
    }, [files, photos, addPicks, notify, report, t]);
}
