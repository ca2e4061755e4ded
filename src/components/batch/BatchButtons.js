import { useTranslation } from 'react-i18next';
import { awaitsSave } from '../../state/queueReducer.js';
import useQueueActions from '../../state/useQueueActions.js';
import Button from '../Button.js';

/** `onSave` gets the items that are left or, once there are none, all that were saved. */
export default function BatchButtons({ items, onSave }) {
    const { t } = useTranslation();
    const { finishIfDone } = useQueueActions();
    const left = items.filter(awaitsSave);
    const saved = items.filter(({ status }) => status === 'saved');

    if (left.length > 0) {
        const downloaded = left.filter(({ source }) => source);
        return (
            <Button
                kind="primary"
                label={t('batch.save', { count: downloaded.length })}
                disabled={downloaded.length === 0}
                onPress={() => onSave(downloaded)}
            />
        );
    }
    return (
        <>
            {saved.length > 0 && (
                <Button label={t('batch.saveAgain')} onPress={() => onSave(saved)} />
            )}
            <Button kind="primary" label={t('common.done')} onPress={finishIfDone} />
        </>
    );
}
