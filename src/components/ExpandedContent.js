import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/theme.js';
import { ScrollIntoViewContext } from './FormScrollView.js';

/** What a control has expanded. It scrolls into view when it appears, unless `autoScroll` is off. */
export default function ExpandedContent({ autoScroll = true, children }) {
    const scrollIntoView = useContext(ScrollIntoViewContext);
    const viewRef = useRef(null);
    const isScrollPendingRef = useRef(autoScroll);

    function handleLayout() {
        if (isScrollPendingRef.current && viewRef.current) scrollIntoView?.(viewRef.current);
        isScrollPendingRef.current = false;
    }

    return (
        <View ref={viewRef} onLayout={handleLayout} style={layout.stack}>
            {children}
        </View>
    );
}
