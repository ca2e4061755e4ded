import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNotify } from '../../state/NoticeContext.js';
import { tidyName } from '../../state/presets/presetNames.js';
import { createPreset } from '../../state/presets/presetsReducer.js';
import useCaptureLook from '../../state/presets/useCaptureLook.js';
import { usePresets } from '../../state/PresetsContext.js';
import { usePipeline } from '../../state/QueueContext.js';
import Dialog from '../Dialog.js';
import PresetNameField from './PresetNameField.js';
import StageChoices from './StageChoices.js';

export default function SavePresetDialog({ onClose }) {
    const { t } = useTranslation();
    const { change } = usePresets();
    const notify = useNotify();
    const pipeline = usePipeline((whole) => whole);
    const captureLook = useCaptureLook();
    const { control, handleSubmit } = useForm();

    const save = handleSubmit((form) => {
        const name = tidyName(form.name);
        const look = captureLook(form.stages);
        change({ type: 'add', preset: createPreset({ name, ...look }) });
        notify({ text: t('presets.saved', { name }), tone: 'success' });
        onClose();
    });

    return (
        <Dialog
            title={t('presets.saveAs')}
            confirm={{ label: t('presets.save'), onPress: save }}
            onClose={onClose}
        >
            <PresetNameField control={control} onSubmit={save} />
            <StageChoices control={control} pipeline={pipeline} />
        </Dialog>
    );
}
