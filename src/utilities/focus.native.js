import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// On phones, focus is the screen reader's cursor. It can be set but not read, so the last pressed
// control is taken as its position.
let pressedControlRef = null;

// Screen readers place their cursor themselves when a screen or modal transition ends.
const TRANSITION_MS = 600;

export function moveFocus(view) {
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

export const SELECT_ON_FOCUS_PROPS = { selectTextOnFocus: true };

const scheduleFocus = (viewRef) => setTimeout(() => moveFocus(viewRef?.current), TRANSITION_MS);

export function recordPress(controlRef) {
    pressedControlRef = controlRef;
}

/** Returns a function that moves focus back to the control that has it now. */
export function captureFocus() {
    const controlRef = pressedControlRef;
    return function restoreFocus() {
        pressedControlRef = controlRef;
        scheduleFocus(controlRef);
    };
}

export const measureFocusedControl = () => null;

/** Returns a ref for the screen's title, which gets focus whenever the screen is shown. */
export function useScreenFocus() {
    const titleRef = useRef(null);
    const isScreenShown = useIsFocused();
    useEffect(() => {
        if (!isScreenShown) return;
        const timer = scheduleFocus(titleRef);
        return () => clearTimeout(timer);
    }, [isScreenShown]);
    return titleRef;
}
