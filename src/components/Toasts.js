import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useNotices } from '../state/NoticeContext.js';
import Toast from './Toast.js';

/** The current notices. Each screen renders this where it covers no control. */
export default function Toasts({ style }) {
    const notices = useNotices((all) => all);
    const isScreenShown = useIsFocused();
    if (!isScreenShown || notices.length === 0) return null;
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
            contentContainerStyle={styles.list}
        >
            {notices.map((notice) => (
                <Toast key={notice.id} {...notice} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: {
        flexGrow: 0,
        flexShrink: 0,
        alignSelf: 'center',
        width: '100%',
        maxWidth: 468,
        maxHeight: '35%',
    },
    // Newest first, so that it is visible when the list scrolls.
    list: {
        flexDirection: 'column-reverse',
        gap: 8,
        paddingHorizontal: 14,
        paddingTop: 8,
        paddingBottom: 12,
    },
});
