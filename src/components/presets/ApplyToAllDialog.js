import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lookOf } from '../../state/presets/look.js';
import useLooks from '../../state/presets/useLooks.js';
import { usePipeline } from '../../state/QueueContext.js';
import Dialog from '../Dialog.js';
import StageChoices from './StageChoices.js';

export default function ApplyToAllDialog({ onClose }) {
    const { t } = useTranslation();
    const { applyToAll } = useLooks();
    const pipeline = usePipeline((whole) => whole);
    const { control, handleSubmit } = useForm();

    const apply = handleSubmit(({ stages }) => {
        applyToAll(lookOf(pipeline, stages));
        onClose();
    });

    return (
        <Dialog
            title={t('presets.applyToAll')}
            text={t('presets.applyToAllText')}
            confirm={{ label: t('presets.apply'), onPress: apply }}
            onClose={onClose}
        >
            <StageChoices control={control} pipeline={pipeline} />
        </Dialog>
    );
}
