import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, MouseButton } from 'react-native-gesture-handler';
import { invert, mapPoint } from '../../engine/geometry.js';

function createGestures(latest) {
    // In an object, as the gesture callbacks are compiled with copies of what they close over.
    const pointer = { isDown: false };

    function send(name, event) {
        const { toViewer, [name]: handler } = latest.current;
        handler?.(mapPoint(invert(toViewer), event));
    }

    function finish(name, event) {
        if (pointer.isDown) send(name, event);
        pointer.isDown = false;
    }

    const drag = Gesture.Pan()
        .withTestId('tool')
        .runOnJS(true)
        .minDistance(0)
        .onBegin((event) => {
            pointer.isDown = true;
            send('onStart', event);
        })
        .onTouchesDown(
            ({ allTouches }) => allTouches.length > 1 && finish('onCancel', allTouches[0]),
        )
        .onUpdate((event) => pointer.isDown && send('onMove', event))
        .onFinalize((event) => finish('onEnd', event));

    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
            latest.current.zoom.zoomBy(scaleChange, { x: focalX, y: focalY }),
        );

    const pan = () =>
        Gesture.Pan()
            .runOnJS(true)
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => latest.current.zoom.panBy(changeX, changeY));

    const hover = Gesture.Hover()
        .runOnJS(true)
        .onUpdate((event) => send('onHover', event))
        .onFinalize(() => latest.current.onHover?.(null));

    return Gesture.Simultaneous(
        drag,
        pinch,
        pan().minPointers(2),
        pan().mouseButton(MouseButton.MIDDLE),
        hover,
    );
}

/**
 * Gives one finger or the mouse to a tool, in full-size pixels of the frame on screen: `onStart`,
 * `onMove`, then `onEnd`, or `onCancel` if a second finger lands; and `onHover`, null on leaving.
 * Two fingers and the middle button still zoom and pan. It takes the overlay's `toViewer` and `zoom`.
 */
export default function ToolSurface({ cursor = 'crosshair', ...props }) {
    const latest = useRef(props);
    latest.current = props;
    const gestures = useMemo(() => createGestures(latest), []);
    return (
        <GestureDetector gesture={gestures}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <View style={[StyleSheet.absoluteFill, { cursor }]} />
            </View>
        </GestureDetector>
    );
}
