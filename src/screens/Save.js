import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import Page from '../components/Page.js';
import Thumbnail from '../components/Thumbnail.js';
import { useReportError } from '../state/NoticeContext.js';
import { useCurrentItem, useQueueStore } from '../state/QueueContext.js';
import { useServices } from '../state/ServicesContext.js';
import useItemJobs from '../state/useItemJobs.js';
import useQueueActions from '../state/useQueueActions.js';

export default function Save({ navigation }) {
    const { t } = useTranslation();
    const { destinations } = useServices();
    const { dispatch } = useQueueStore();
    const { finishIfDone } = useQueueActions();
    const runJob = useItemJobs();
    const report = useReportError();
    const item = useCurrentItem();
    if (!item) return null;

    async function save() {
        const sink = await destinations.open('downloads');
        const { bytes } = await runJob('exportPicture', item.id, { output: { format: 'png' } });
        await sink.write({
            name: item.name.replace(/(\.\w+)?$/, '.png'),
            bytes,
            type: 'image/png',
        });
        dispatch({ type: 'saved', id: item.id });
        navigation.goBack();
        finishIfDone();
    }

    const label = t('save.saveAs', { format: t('formats.png') });
    return (
        <Page
            title={t('common.save')}
            foot={<Button kind="primary" label={label} onPress={() => save().catch(report)} />}
        >
            <Thumbnail item={item} side={96} />
        </Page>
    );
}
