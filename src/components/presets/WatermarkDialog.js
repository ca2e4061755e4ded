import isEqual from 'lodash/isEqual.js';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SETTINGS } from '../../engine/settings.js';
import { shortenName, tidyName } from '../../state/presets/presetNames.js';
import { createPreset } from '../../state/presets/presetsReducer.js';
import { createWatermarkLook } from '../../state/presets/templates.js';
import { usePresets } from '../../state/PresetsContext.js';
import Dialog from '../Dialog.js';
import TextField from '../TextField.js';

/** Asks for the watermark template's text. `onCreated` gets the stored preset that stamps it. */
export default function WatermarkDialog({ onCreated, onClose }) {
    const { t } = useTranslation();
    const { presets, change } = usePresets();
    const { control, handleSubmit } = useForm();
    const { field, fieldState } = useController({
        control,
        name: 'text',
        defaultValue: '© ',
        rules: { validate: (text) => tidyName(text) !== '' || t('presets.watermarkNeeded') },
    });

    const submit = handleSubmit((form) => {
        const text = tidyName(form.text);
        const look = createWatermarkLook(text);
        const preset =
            presets.find(({ pipeline }) => isEqual(pipeline, look.pipeline)) ??
            createPreset({ name: shortenName(text), ...look });
        change({ type: 'add', preset });
        onClose();
        onCreated(preset);
    });

    return (
        <Dialog
            title={t('templates.watermark.name')}
            text={t('presets.watermarkAbout')}
            confirm={{ label: t('presets.apply'), onPress: submit }}
            onClose={onClose}
        >
            <TextField
                autoFocus
                ref={field.ref}
                label={t('presets.watermarkText')}
                value={field.value}
                error={fieldState.error?.message}
                maxLength={SETTINGS['text.watermark.text'].maxLength}
                onChange={field.onChange}
                onSubmitEditing={() => submit()}
            />
        </Dialog>
    );
}
