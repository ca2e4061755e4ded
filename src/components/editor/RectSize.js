import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { BRAND, RADIUS } from '../../styles/theme.js';
import Label from '../Label.js';
import useSharedValueState from './useSharedValueState.js';

/** The size of a rectangle while a drag changes it. Both props are shared values. */
export default function RectSize({ liveRect, isResizing }) {
    const { t } = useTranslation();
    const rect = useSharedValueState(
        useDerivedValue(() => (isResizing.get() ? liveRect.get() : null)),
    );
    if (!rect) return null;
    return (
        <View aria-hidden style={styles.badge}>
            <Label kind="small" color={BRAND.white}>
                {t('common.size', { width: rect.width, height: rect.height })}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        // In the status line above the viewer, where it hides no handle.
        top: -22,
        alignSelf: 'center',
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: RADIUS.card,
        backgroundColor: BRAND.ink,
        pointerEvents: 'none',
    },
});
