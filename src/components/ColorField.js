import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeHex, shortHex } from '../engine/color.js';
import ColorChooser from './ColorChooser.js';
import ExpandedContent from './ExpandedContent.js';
import FieldRow from './FieldRow.js';
import Input from './Input.js';
import Swatch from './Swatch.js';
import useValidatedInput from './useValidatedInput.js';

/** A `#RRGGBBAA` color: its hex field, and a disc that unfolds swatches and a picker. */
export default function ColorField({ label, name = label, children, ...control }) {
    const { t } = useTranslation();
    const [isUnfolded, setUnfolded] = useState(false);
    const hex = shortHex(control.value);
    const { inputProps, error } = useValidatedInput({
        ...control,
        text: hex,
        parse: normalizeHex,
        message: t('fields.hexInvalid'),
    });

    return (
        <>
            <FieldRow label={label} error={error}>
                {children}
                <Swatch
                    color={control.value}
                    label={t('fields.pickColor', { label: name, hex })}
                    aria-expanded={isUnfolded}
                    onPress={() => setUnfolded(!isUnfolded)}
                />
                <Input
                    {...inputProps}
                    label={t('fields.hexOf', { label: name })}
                    autoCapitalize="characters"
                    width={hex.length > 7 ? 116 : 104}
                />
            </FieldRow>
            {isUnfolded && (
                <ExpandedContent>
                    <ColorChooser {...control} label={name} />
                </ExpandedContent>
            )}
        </>
    );
}
