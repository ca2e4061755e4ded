import { createContext, useCallback, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TOUCH_TARGET } from '../styles/theme.js';

const MARGIN = 14;

/** Holds `scrollIntoView(view)` for a descendant of the nearest FormScrollView. */
export const ScrollIntoViewContext = createContext(null);

/** A ScrollView for input fields. The focused one stays visible when the keyboard shrinks it. */
export default function FormScrollView({ children, ...props }) {
    const isMotionReduced = useReducedMotion();
    const scrollView = useRef(null);
    const viewportHeight = useRef(0);
    const scrollOffset = useRef(0);

    function handleLayout({ nativeEvent: { layout } }) {
        viewportHeight.current = layout.height;
        // Android and browsers scroll to the focused input by themselves.
        if (Platform.OS !== 'ios') return;
        const input = TextInput.State.currentlyFocusedInput();
        input?.measureLayout(scrollView.current.getInnerViewRef(), (x, y, width, height) =>
            scrollView.current.scrollTo({ y: y + (height - layout.height) / 2 }),
        );
    }

    const scrollIntoView = useCallback(
        (view) =>
            view.measureLayout(scrollView.current.getInnerViewRef(), (left, top, width, height) => {
                const offsetAtBottom = top + height + MARGIN - viewportHeight.current;
                // The control above `view`, which expanded it, stays visible.
                const y = Math.min(offsetAtBottom, top - TOUCH_TARGET - MARGIN);
                if (y <= scrollOffset.current) return;
                scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
            }),
        [isMotionReduced],
    );

    return (
        <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
            onLayout={handleLayout}
            {...props}
        >
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </ScrollView>
    );
}
