import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

/** A ScrollView for input fields. The focused one stays visible when the keyboard shrinks it. */
export default function FormScrollView(props) {
    const scrollView = useRef(null);
    const contentView = useRef(null);

    function centerFocusedInput({ nativeEvent: { layout } }) {
        const input = TextInput.State.currentlyFocusedInput();
        input?.measureLayout(contentView.current, (x, y, width, height) =>
            scrollView.current.scrollTo({ y: y + (height - layout.height) / 2 }),
        );
    }

    return (
        <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            // Android and browsers scroll to the focused input by themselves.
            {...(Platform.OS === 'ios' && {
                innerViewRef: contentView,
                onLayout: centerFocusedInput,
            })}
            {...props}
        />
    );
}
