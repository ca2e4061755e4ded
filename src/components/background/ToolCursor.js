import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { invert, mapPoint, mapRect, pixelsTouched } from '../../engine/geometry.js';
import { BRAND, layout } from '../../styles/theme.js';
import { useShortcuts } from '../../utilities/pointerAndKeys';

const MOVES = { Left: [-1, 0], Right: [1, 0], Up: [0, -1], Down: [0, 1] };
// In points of the viewer, so that zooming in makes the steps finer.
const STEP = 4;
const LONG_STEP = 40;
const SCREEN_READER_STEP = 16;

/** Where a cursor waits: the pixel of the frame in the middle of the viewer. */
export const restingPoint = ({ viewer, toViewer }) =>
    mapPoint(invert(toViewer), { x: viewer.width / 2, y: viewer.height / 2 });

/** A ring at a point of the frame, which keys and screen readers can move and press. */
export default function ToolCursor({ frame, viewer, toViewer, ...props }) {
    const { label, point, diameter, onMove, onPress } = props;
    const { t } = useTranslation();
    const ring = useRef(null);

    function move(direction, points) {
        const { x, y, width, height } = pixelsTouched(mapRect(invert(toViewer), viewer), frame);
        const [across, down] = MOVES[direction].map((sign) => (sign * points) / toViewer[0]);
        onMove({
            x: clamp(point.x + across, x, x + width - 1),
            y: clamp(point.y + down, y, y + height - 1),
        });
    }

    const moveBy =
        (points) =>
        ({ key }) => {
            ring.current.focus({ preventScroll: true });
            move(key.replace('Arrow', ''), points);
        };
    useShortcuts(
        { '(Arrow.*)': moveBy(STEP), 'Shift+(Arrow.*)': moveBy(LONG_STEP) },
        useIsFocused(),
    );

    function pressByKey(event) {
        if (event.key !== ' ' && event.key !== 'Enter') return;
        event.preventDefault();
        onPress(point);
    }

    const moves = Object.keys(MOVES).map((name) => ({ name, label: t(`background.move${name}`) }));
    const center = mapPoint(toViewer, point);
    return (
        <View style={[layout.veil, styles.window]}>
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
                        ? onPress(point)
                        : move(actionName, SCREEN_READER_STEP)
                }
                onKeyDown={pressByKey}
                style={[
                    styles.ring,
                    {
                        left: center.x,
                        top: center.y,
                        width: diameter,
                        height: diameter,
                        margin: -diameter / 2,
                    },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    window: { overflow: 'hidden' },
    ring: {
        position: 'absolute',
        borderRadius: '50%',
        borderWidth: 1,
        borderColor: BRAND.ink,
        boxShadow: `0 0 0 1.5px ${BRAND.white}`,
        outlineOffset: 4,
    },
});
