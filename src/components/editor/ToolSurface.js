import { useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, MouseButton } from 'react-native-gesture-handler';
import { invert, mapPoint } from '../../engine/geometry.js';

function createGestures(latest) {
    // In an object, as the gesture callbacks are compiled with copies of what they close over.
    const pointer = { isDown: false, lastEvent: null, transform: null };

    function send(name, event) {
        const { toViewer, [name]: handler } = latest.current;
        handler?.(mapPoint(invert(toViewer), event));
    }

    function track(name, event) {
        pointer.lastEvent = event;
        send(name, event);
    }

    // A tap ends on iOS only after its touch is gone, so the last position is the one to use.
    function finish(name) {
        if (pointer.isDown) send(name, pointer.lastEvent);
        pointer.isDown = false;
    }

    const drag = Gesture.Pan()
        .withTestId('tool')
        .runOnJS(true)
        .minDistance(0)
        .onBegin((event) => {
            pointer.isDown = true;
            pointer.transform = null;
            track('onStart', event);
        })
        .onTouchesDown(({ allTouches }) => allTouches.length > 1 && finish('onCancel'))
        .onUpdate((event) => pointer.isDown && track('onMove', event))
        .onFinalize(() => finish('onEnd'));

    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX: x, focalY: y }) => {
            pointer.transform = latest.current.zoom.zoomBy(
                scaleChange,
                { x, y },
                pointer.transform,
            );
        });

    const twoFingerPan = Gesture.Pan()
        .runOnJS(true)
        .minPointers(2)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            pointer.transform = latest.current.zoom.panBy(changeX, changeY, pointer.transform);
        });

    const middleButtonPan = Gesture.Pan()
        .runOnJS(true)
        // On phones `mouseButton` does not exclude fingers.
        .enabled(Platform.OS === 'web')
        .mouseButton(MouseButton.MIDDLE)
        .onChange(({ changeX, changeY }) => latest.current.zoom.panBy(changeX, changeY));

    const hover = Gesture.Hover()
        .runOnJS(true)
        .onUpdate((event) => send('onHover', event))
        .onFinalize(() => latest.current.onHover?.(null));

    return Gesture.Simultaneous(drag, pinch, twoFingerPan, middleButtonPan, hover);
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
