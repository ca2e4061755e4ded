import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../useAnnouncement.js';

const DIRECTIONS = { Left: [-1, 0], Right: [1, 0], Up: [0, -1], Down: [0, 1] };
const MOVES_PER_FRAME = 50;

/**
 * The inside of `rect` as a focus target, so that keys and screen readers can move the whole
 * rectangle through `onMove(x, y)`. It announces each new size and position.
 */
export default function RectArea({ label, rect, frame, onFocus, onMove }) {
    const { t } = useTranslation();
    const description = t('editor.rectArea', { label, ...rect });
    useAnnouncement(description);

    function moveByAction({ nativeEvent }) {
        const [x, y] = DIRECTIONS[nativeEvent.actionName];
        const stepSize = Math.ceil(Math.max(frame.width, frame.height) / MOVES_PER_FRAME);
        onMove(x * stepSize, y * stepSize);
    }

    return (
        <View
            accessible
            role="application"
            tabIndex={0}
            aria-label={description}
            accessibilityActions={Object.keys(DIRECTIONS).map((name) => ({
                name,
                label: t(`background.move${name}`),
            }))}
            onAccessibilityAction={moveByAction}
            onFocus={onFocus}
            style={StyleSheet.absoluteFill}
        />
    );
}
