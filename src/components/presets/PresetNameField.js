import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasNameLength, isNameFree, LONGEST_NAME } from '../../state/presets/presetNames.js';
import { usePresets } from '../../state/PresetsContext.js';
import TextField from '../TextField.js';

/** A form's `name` field, for a new preset or for renaming `preset`. */
export default function PresetNameField({ control, preset, onSubmit }) {
    const { t } = useTranslation();
    const others = usePresets().presets.filter(({ id }) => id !== preset?.id);
    const validate = {
        length: (name) => hasNameLength(name) || t('errors.preset.name', { max: LONGEST_NAME }),
        unique: (name) => isNameFree(name, others) || t('presets.nameTaken'),
    };
    const { field, fieldState } = useController({
        control,
        name: 'name',
        defaultValue: preset?.name ?? '',
        rules: { validate },
    });
    return (
        <TextField
            autoFocus
            ref={field.ref}
            label={t('presets.name')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onSubmitEditing={() => onSubmit()}
        />
    );
}
