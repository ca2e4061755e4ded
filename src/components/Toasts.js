import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotices } from '../state/NoticeContext.js';
import Toast from './Toast.js';

const BELOW_HEADER = 70;

export default function Toasts() {
    const notices = useNotices((all) => all);
    const { top } = useSafeAreaInsets();
    return (
        <View aria-live="polite" style={[styles.toasts, { top: top + BELOW_HEADER }]}>
            {notices.map((notice) => (
                <Toast key={notice.id} {...notice} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    toasts: {
        position: 'absolute',
        left: 12,
        right: 12,
        alignItems: 'center',
        gap: 8,
        pointerEvents: 'box-none',
    },
});
