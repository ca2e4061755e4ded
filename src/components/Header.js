import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BRAND, TOUCH_TARGET } from '../styles/theme.js';

/** The raspberry bar. `centered` gives `start` and `end` equal room, so `children` sit midway. */
export default function Header({ start, end, centered = true, striped = true, children }) {
    return (
        <SafeAreaView
            role="banner"
            edges={['top', 'left', 'right']}
            style={[styles.header, striped && styles.striped]}
        >
            <View style={styles.bar}>
                <View style={[styles.side, centered && styles.even]}>{start}</View>
                <View style={[styles.middle, !centered && styles.wide]}>{children}</View>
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
        paddingVertical: 4,
    },
    side: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    end: { justifyContent: 'flex-end' },
    even: Platform.select({
        web: { flexGrow: 1, flexBasis: 0, minWidth: 'auto' },
        // Yoga has no automatic minimum width, so a basis of 0 would let the title cover the buttons.
        default: { flexGrow: 1, minWidth: TOUCH_TARGET },
    }),
    middle: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
    wide: { flexGrow: 1 },
});
