import { useTranslation } from 'react-i18next';
import { getBatchItems } from '../../state/batch/batchEntries.js';
import { useQueue } from '../../state/QueueContext.js';
import { savedCount } from '../../state/queueReducer.js';
import Label from '../Label.js';

export default function SavedCount() {
    const { t } = useTranslation();
    const saved = useQueue(savedCount);
    const total = useQueue((queue) => getBatchItems(queue).length);
    return (
        <Label kind="small" color="quiet">
            {t('queue.savedCount', { saved, total })}
        </Label>
    );
}
