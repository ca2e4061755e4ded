import { useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SELECT_ON_FOCUS_PROPS } from '../utilities/focus';

/**
 * Props for an Input that changes a value while the user types. `parse` gives the value in a
 * text, or null. Such a text stays, with `message` beside it, and the value is as it was before.
 */
export default function useValidatedInput({ value, text, parse, message, onChange, onCommit }) {
    const { control, reset } = useForm({ mode: 'onChange', defaultValues: { text } });
    const { field, fieldState } = useController({
        control,
        name: 'text',
        rules: { validate: (typed) => parse(typed) !== null },
    });
    const typing = useRef(null);

    useEffect(() => {
        if (!typing.current || typing.current.sent !== value) reset({ text });
    }, [reset, text, value]);

    function onChangeText(typed) {
        const before = typing.current ? typing.current.before : value;
        const sent = parse(typed) ?? before;
        typing.current = { before, sent };
        field.onChange(typed);
        if (sent !== value) onChange(sent);
    }

    function finish() {
        if (!typing.current) return;
        typing.current = null;
        if (field.value.trim() === '' || parse(field.value) !== null) reset({ text });
        onCommit?.();
    }

    return {
        error: fieldState.invalid ? message : null,
        inputProps: {
            value: field.value,
            invalid: fieldState.invalid,
            autoCorrect: false,
            ...SELECT_ON_FOCUS_PROPS,
            returnKeyType: 'done',
            onChangeText,
            onBlur: finish,
            onSubmitEditing: finish,
        },
    };
}
