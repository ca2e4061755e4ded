import { useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { layout } from '../styles/theme.js';

/**
 * A Modal is a view controller, which iOS silently refuses to present beside another one or while a
 * picker or the share sheet is closing. An overlay is a plain view in the window.
 */
export default function DialogWindow({ onRequestClose, children }) {
    // A KeyboardAvoidingView does not detect a keyboard that was open before it mounted.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    return (
        <FullWindowOverlay>
            <View collapsable={false} onAccessibilityEscape={onRequestClose} style={layout.fill}>
                {children}
            </View>
        </FullWindowOverlay>
    );
}
