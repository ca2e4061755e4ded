import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android sends no event before the keyboard moves.
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
    ios: ['keyboardWillShow', 'keyboardWillHide'],
    default: ['keyboardDidShow', 'keyboardDidHide'],
});

/** Whether the on-screen keyboard of a phone or tablet is open. Always false in a browser. */
export default function useIsKeyboardOpen() {
    const [isOpen, setOpen] = useState(false);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(SHOW_EVENT, () => setOpen(true)),
            Keyboard.addListener(HIDE_EVENT, () => setOpen(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return isOpen;
}
