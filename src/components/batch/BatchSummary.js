import { useTranslation } from 'react-i18next';
import { isOpenFailure } from '../../engine/KisscutError.js';
import { awaitsSave } from '../../state/queueReducer.js';
import useQueueActions from '../../state/useQueueActions.js';
import describeError from '../../utilities/describeError.js';
import Dialog from '../Dialog.js';
import Label from '../Label.js';
import Notice from '../Notice.js';

// The grid shows every one of them.
const MOST_NAMED = 20;

/** How a run ended. `onRetry` gets the items that failed. */
export default function BatchSummary({ summary, entries, onRetry, onClose }) {
    const { saved, error, formatNotWritten, location } = summary;
    const { t } = useTranslation();
    const { finishIfDone } = useQueueActions();
    const failed = entries.filter((entry) => entry.error);
    const left = entries.filter((entry) => !entry.error && awaitsSave(entry.item)).length;
    const doubtful = entries.filter(({ doubt, item }) => doubt && item.status === 'saved').length;

    const retry = {
        label: t('batch.retry'),
        onPress: () => onRetry(failed.map(({ item }) => item)),
    };
    const done = { label: t('common.done'), onPress: finishIfDone };

    return (
        <Dialog
            title={saved > 0 ? t('batch.saved', { count: saved }) : t('batch.noneSaved')}
            confirm={failed.length > 0 ? retry : left === 0 && done}
            closeLabel={t('common.close')}
            onClose={onClose}
        >
            {saved > 0 && location && (
                <Label>{t(`batch.location.${location.kind}`, { name: location.name })}</Label>
            )}
            {error && <Notice tone="warning" text={describeError(error, t)} />}
            {formatNotWritten && (
                <Notice text={t('save.fallback', { format: t(`formats.${formatNotWritten}`) })} />
            )}
            {left > 0 && <Label>{t('batch.left', { count: left })}</Label>}
            {doubtful > 0 && <Label>{t('batch.savedInDoubt', { count: doubtful })}</Label>}
            {failed.slice(0, MOST_NAMED).map(({ item: { id, name }, error: cause }) => (
                <Notice
                    key={id}
                    tone="warning"
                    title={t(isOpenFailure(cause) ? 'queue.couldNotOpen' : 'batch.couldNotSave', {
                        name,
                    })}
                    text={describeError(cause, t)}
                />
            ))}
            {failed.length > MOST_NAMED && (
                <Label>{t('batch.moreFailed', { count: failed.length - MOST_NAMED })}</Label>
            )}
        </Dialog>
    );
}
