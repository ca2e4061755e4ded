import { SETTINGS } from '../../engine/settings.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import ChoiceRow from '../ChoiceRow.js';
import ColorField from '../ColorField.js';
import SliderField from '../SliderField.js';
import SwitchRow from '../SwitchRow.js';
import TextField from '../TextField.js';

const CONTROLS = {
    toggle: SwitchRow,
    choice: ChoiceRow,
    number: SliderField,
    color: ColorField,
    text: TextField,
};

/**
 * The control for one setting of the open item, with the range that the settings table gives it.
 * `as` takes another control, and a choice names its options through `labelOf`. Where changes
 * `flow`, as in dragging or typing, they are one undo step until the control calls `onCommit`.
 */
export default function Setting({ path, as, labelOf, flows, ...props }) {
    const { type, options, min, max, step, maxLength } = SETTINGS[path];
    const value = usePipeline(path);
    const { edit, endGesture } = useEdit();
    const Control = as ?? CONTROLS[type];
    const gesture = (flows ?? !['toggle', 'choice'].includes(type)) ? path : undefined;

    return (
        <Control
            value={value}
            onChange={(changed) => edit({ [path]: changed }, gesture)}
            onCommit={endGesture}
            {...(type === 'number' && { min, max, step })}
            {...(type === 'text' && { maxLength })}
            {...(labelOf && {
                options: options.map((one) => ({ value: one, label: labelOf(one) })),
            })}
            {...props}
        />
    );
}
