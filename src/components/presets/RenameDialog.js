import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { tidyName } from '../../state/presets/presetNames.js';
import { usePresets } from '../../state/PresetsContext.js';
import Dialog from '../Dialog.js';
import PresetNameField from './PresetNameField.js';

export default function RenameDialog({ preset, onClose }) {
    const { t } = useTranslation();
    const { change } = usePresets();
    const { control, handleSubmit } = useForm();

    const rename = handleSubmit(({ name }) => {
        change({ type: 'rename', id: preset.id, name: tidyName(name) });
        onClose();
    });

    const label = t('presets.rename');
    return (
        <Dialog title={label} confirm={{ label, onPress: rename }} onClose={onClose}>
            <PresetNameField control={control} preset={preset} onSubmit={rename} />
        </Dialog>
    );
}
