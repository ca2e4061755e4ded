import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { invert, mapRect, pixelsTouched } from '../../engine/geometry.js';
import { BRAND, layout } from '../../styles/theme.js';
import { useShortcuts } from '../../utilities/pointerAndKeys';
import { toFramePoint, toViewerPoint } from '../editor/toolGeometry.js';

const MOVES = { Left: [-1, 0], Right: [1, 0], Up: [0, -1], Down: [0, 1] };
// In points of the viewer, so that zooming in makes the steps finer.
const STEP = 4;
const LONG_STEP = 40;
const SCREEN_READER_STEP = 16;

/**
 * A ring that keys and screen readers can move and press. `pointer` is a shared value: a point of
 * the frame, or null for the middle of the viewer.
 */
export default function ToolCursor({ frame, viewer, toViewer, ...props }) {
    const { label, pointer, diameter, onPress } = props;
    const { t } = useTranslation();
    const ring = useRef(null);
    const [announcedPoint, setAnnouncedPoint] = useState(null);
    const centerPoint = toFramePoint(toViewer, { x: viewer.width / 2, y: viewer.height / 2 });
    const getPoint = () => pointer.get() ?? centerPoint;
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = toViewerPoint(toViewer, pointer.get() ?? centerPoint);
        return { transform: [{ translateX: x }, { translateY: y }] };
    });

    function moveCursor(direction, points) {
        const { x, y, width, height } = pixelsTouched(mapRect(invert(toViewer), viewer), frame);
        const [dx, dy] = MOVES[direction].map((sign) => (sign * points) / toViewer[0]);
        const point = {
            x: clamp(getPoint().x + dx, x, x + width - 1),
            y: clamp(getPoint().y + dy, y, y + height - 1),
        };
        pointer.set(point);
        setAnnouncedPoint(point);
    }

    const moveBy =
        (points) =>
        ({ key }) => {
            ring.current.focus({ preventScroll: true });
            moveCursor(key.replace('Arrow', ''), points);
        };
    useShortcuts(
        { '(Arrow.*)': moveBy(STEP), 'Shift+(Arrow.*)': moveBy(LONG_STEP) },
        useIsFocused(),
    );

    function pressByKey(event) {
        if (event.key !== ' ' && event.key !== 'Enter') return;
        event.preventDefault();
        onPress(getPoint());
    }

    const moves = Object.keys(MOVES).map((name) => ({ name, label: t(`background.move${name}`) }));
    const point = announcedPoint ?? centerPoint;
    const sizeStyle = { width: diameter, height: diameter, margin: -diameter / 2 };
    return (
        <View style={[layout.veil, styles.window]}>
            <Animated.View style={[sizeStyle, positionStyle]}>
                <View
                    ref={ring}
                    accessible
                    role="application"
                    tabIndex={0}
                    aria-label={t('background.cursor', {
                        label,
                        x: Math.floor(point.x),
                        y: Math.floor(point.y),
                    })}
                    accessibilityActions={[{ name: 'activate' }, ...moves]}
                    onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                        actionName === 'activate'
                            ? onPress(getPoint())
                            : moveCursor(actionName, SCREEN_READER_STEP)
                    }
                    onKeyDown={pressByKey}
                    style={styles.ring}
                />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    window: { overflow: 'hidden' },
    ring: {
        flex: 1,
        borderRadius: '50%',
        borderWidth: 1,
        borderColor: BRAND.ink,
        boxShadow: `0 0 0 1.5px ${BRAND.white}`,
        outlineOffset: 4,
    },
});
