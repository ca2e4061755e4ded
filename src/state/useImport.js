import partition from 'lodash/partition.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import inNaturalOrder from '../utilities/inNaturalOrder.js';
import { useNotify, useReportError } from './NoticeContext.js';
import { isPresetFile } from './presets/presetFile.js';
import useLooks from './presets/useLooks.js';
import usePresetFiles from './presets/usePresetFiles.js';
import { usePresets } from './PresetsContext.js';
import { useServices } from './ServicesContext.js';
import useQueueActions from './useQueueActions.js';

/** The ways that pictures come into the queue, with the preset that was chosen or came along. */
export default function useImport() {
    const { files, photos } = useServices();
    const { addPicks } = useQueueActions();
    const { chosen, choose } = usePresets();
    const { importFile } = usePresetFiles();
    const { onPicks } = useLooks();
    const notify = useNotify();
    const report = useReportError();
    const { t } = useTranslation();

    return useMemo(() => {
        function enqueue(pictures, preset) {
            if (pictures.length === 0) return;
            const sorted = inNaturalOrder(pictures);
            addPicks(preset ? onPicks(preset, sorted) : sorted);
            if (chosen) choose(null);
        }

        async function receive({ picks = [], skipped = 0, denied = false, isRecovery, rest }) {
            const [presetFiles, pictures] = partition(picks, isPresetFile);
            const imported = await Promise.all(presetFiles.map(importFile));
            const preset = imported.flat()[0] ?? chosen;
            enqueue(pictures, preset);
            const later = (await rest) ?? { picks: [], skipped: 0 };
            enqueue(later.picks, preset);
            const count = skipped + later.skipped;
            if (count > 0) notify({ text: t('queue.skipped', { count }) });
            if (isRecovery) {
                notify({ text: t('save.recovered', { name: picks[0].name }), tone: 'warning' });
            }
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
    }, [files, photos, addPicks, chosen, choose, importFile, onPicks, notify, report, t]);
}
