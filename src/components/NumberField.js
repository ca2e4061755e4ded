import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import parseNumber, { snapToStep } from '../utilities/parseNumber.js';
import FieldRow from './FieldRow.js';
import Input from './Input.js';
import useValidatedInput from './useValidatedInput.js';

// The number pads of iOS have no minus sign.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/** `unit` names a string under `units`. `children` stand before the field. */
export default function NumberField(props) {
    const { label, name = label, value, min, max, step = 1, unit = 'none', children } = props;
    const { t, i18n } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const written = (number) => number.toLocaleString(i18n.language, { useGrouping: false });

    const { inputProps, error } = useValidatedInput({
        ...props,
        text: value === null ? '' : t(`units.${unit}`, { value: written(value) }),
        message: props.message ?? t('fields.numberRange', { min: written(min), max: written(max) }),
        parse(typed) {
            const number = parseNumber(typed, { allowsThousands: max >= 1000 });
            return number >= min && number <= max ? snapToStep(number, step) : null;
        },
    });

    return (
        <FieldRow label={label} error={error}>
            {children}
            <Input
                {...inputProps}
                label={name}
                placeholder={props.placeholder}
                keyboardType={min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
                style={{ width: (children ? 76 : 112) * fontScale, textAlign: 'right' }}
            />
        </FieldRow>
    );
}
