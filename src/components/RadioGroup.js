import { Fragment } from 'react';
import { View } from 'react-native';
import { createArrowKeyHandler, getRovingTabIndex } from '../utilities/pointerAndKeys';

/**
 * A single tab stop in which the arrow keys choose among `options`: `{ value, disabled }`.
 * `renderOption(option, radioProps, isChecked)` returns a Touchable with `radioProps`.
 * `onActivate(value)` follows `onChange` after a press, Space or Enter, but not after an arrow key.
 */
export default function RadioGroup(props) {
    const { label, options, value, onChange, onActivate, renderOption, style } = props;
    const enabledOptions = options.filter(({ disabled }) => !disabled);
    const tabStop = enabledOptions.find((option) => option.value === value) ?? enabledOptions[0];
    const handleArrowKey = createArrowKeyHandler({
        role: 'radio',
        onMove: (index) => onChange(options[index].value),
    });

    const getRadioProps = (option) => ({
        role: 'radio',
        'aria-checked': option.value === value,
        disabled: option.disabled,
        tabIndex: getRovingTabIndex(option === tabStop),
        onPress() {
            onChange(option.value);
            onActivate?.(option.value);
        },
    });

    return (
        <View role="radiogroup" aria-label={label} onKeyDown={handleArrowKey} style={style}>
            {options.map((option) => (
                <Fragment key={option.value}>
                    {renderOption(option, getRadioProps(option), option.value === value)}
                </Fragment>
            ))}
        </View>
    );
}
