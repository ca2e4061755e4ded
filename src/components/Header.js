import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFontScale } from '../styles/fontScale';
import { BRAND, TOUCH_TARGET } from '../styles/theme.js';

const MIN_TITLE_WIDTH = 100;

/**
 * The raspberry bar. `centered` gives `start` and `end` equal widths, so `children` sit midway.
 * Without it, `end` wraps to a second row when `children` would get too narrow.
 */
export default function Header({ start, end, centered = true, striped = true, children }) {
    const fontScale = useFontScale();
    const leadingTitle = { flexGrow: 1, flexShrink: 0, flexBasis: MIN_TITLE_WIDTH * fontScale };
    return (
        <SafeAreaView
            role="banner"
            edges={['top', 'left', 'right']}
            style={[styles.header, striped && styles.striped]}
        >
            <View style={[styles.bar, !centered && styles.wrapping]}>
                <View style={[styles.side, centered && styles.even]}>{start}</View>
                <View style={[styles.middle, !centered && leadingTitle]}>{children}</View>
                <View style={[styles.side, styles.end, centered && styles.even]}>{end}</View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    header: { backgroundColor: BRAND.raspberry },
    striped: { borderBottomWidth: 6, borderColor: BRAND.mint },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 56,
        paddingHorizontal: 8,
        paddingVertical: 6,
    },
    wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingLeft: 4 },
    side: { flexDirection: 'row', alignItems: 'center' },
    end: { justifyContent: 'flex-end' },
    even: {
        flexGrow: 1,
        gap: 4,
        ...Platform.select({
            web: { flexBasis: 0, minWidth: 'max-content' },
            // Yoga has no automatic minimum width, so a basis of 0 would let the title cover the buttons.
            default: { minWidth: TOUCH_TARGET },
        }),
    },
    middle: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
});
