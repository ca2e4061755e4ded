import clamp from 'lodash/clamp.js';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import getUnitFactor from '../utilities/getUnitFactor.js';
import { formatWithUnit } from '../utilities/measures.js';
import parseNumber, { snapToStep } from '../utilities/parseNumber.js';
import FieldRow from './FieldRow.js';
import Input from './Input.js';
import useValidatedInput from './useValidatedInput.js';

// The number pads of iOS have no minus sign.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
export const NARROW_INPUT_WIDTH = 76;
const STEPS_BY_KEY = { ArrowUp: 1, ArrowDown: -1 };

/** `unit` names a string under `units`. `children` stand before the field. */
export default function NumberField(props) {
    const { label, name = label, value, min, max, step = 1, unit, children } = props;
    const { t, i18n } = useTranslation();
    const range = {
        min: formatWithUnit(min, 'none', i18n),
        max: formatWithUnit(max, 'none', i18n),
    };

    const { inputProps, error } = useValidatedInput({
        ...props,
        text: value === null ? '' : formatWithUnit(value, unit, i18n),
        message: props.message ?? t('fields.numberRange', range),
        parse(typed) {
            const factor = getUnitFactor(typed, unit);
            const number = factor * parseNumber(typed, { allowsThousands: max / factor >= 1000 });
            return number >= min && number <= max ? snapToStep(number, step) : null;
        },
    });

    const hasWrongUnit = Number.isNaN(getUnitFactor(inputProps.value, unit));
    const message = hasWrongUnit
        ? t('fields.wrongUnit', { example: formatWithUnit(value ?? min, unit, i18n) })
        : error;

    function stepByKey(event) {
        if (!(event.key in STEPS_BY_KEY)) return;
        event.preventDefault();
        const offset = STEPS_BY_KEY[event.key] * step * (event.shiftKey ? 10 : 1);
        props.onChange(snapToStep(clamp(value + offset, min, max), step));
        props.onCommit?.();
    }

    return (
        <FieldRow label={label} error={message} controlsWidth={props.controlsWidth}>
            {children}
            <Input
                {...inputProps}
                label={name}
                placeholder={props.placeholder}
                keyboardType={min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
                width={children ? NARROW_INPUT_WIDTH : 112}
                onKeyPress={stepByKey}
            />
        </FieldRow>
    );
}
