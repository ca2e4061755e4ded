import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, MouseButton } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { toFramePoint } from './toolGeometry.js';

function useToolGestures({ toViewer, onStart, onMove, onEnd, onCancel, onHover }) {
    // Null between drags. On iOS, the event that ends a tap has no valid position.
    const lastPoint = useSharedValue(null);

    const drag = Gesture.Pan()
        .withTestId('tool')
        .minDistance(0)
        .onBegin((event) => {
            // On iOS, two fingers that land together reach `onTouchesDown` before this.
            if (event.numberOfPointers > 1) return;
            lastPoint.set(toFramePoint(toViewer, event));
            onStart(lastPoint.get());
        })
        .onUpdate((event) => {
            if (!lastPoint.get()) return;
            lastPoint.set(toFramePoint(toViewer, event));
            onMove(lastPoint.get());
        })
        .onTouchesDown(({ allTouches }) => {
            if (allTouches.length === 1 || !lastPoint.get()) return;
            lastPoint.set(null);
            onCancel();
        })
        .onFinalize(() => {
            if (lastPoint.get()) onEnd(lastPoint.get());
            lastPoint.set(null);
        });

    const hover = Gesture.Hover()
        .onUpdate((event) => {
            if (!lastPoint.get()) onHover(toFramePoint(toViewer, event));
        })
        .onFinalize(() => {
            if (!lastPoint.get()) onHover(null);
        });

    return [drag, hover];
}

function useZoomGestures(zoom) {
    // On phones the view reports a new transform late, so a gesture builds on its own last one.
    const transformRef = useRef(null);

    function zoomByPinch({ scaleChange, focalX: x, focalY: y }) {
        transformRef.current = zoom.zoomBy(scaleChange, { x, y }, transformRef.current);
    }

    function panByDrag({ changeX, changeY }) {
        transformRef.current = zoom.panBy(changeX, changeY, transformRef.current);
    }

    function clearTransform() {
        transformRef.current = null;
    }

    const pinch = Gesture.Pinch().onChange(zoomByPinch);
    const twoFingerPan = Gesture.Pan().minPointers(2).averageTouches(true).onChange(panByDrag);
    const middleButtonPan = Gesture.Pan()
        // On phones `mouseButton` does not exclude fingers.
        .enabled(Platform.OS === 'web')
        .mouseButton(MouseButton.MIDDLE)
        .onChange(panByDrag);
    return [pinch, twoFingerPan, middleButtonPan].map((gesture) =>
        gesture.runOnJS(true).onFinalize(clearTransform),
    );
}

/**
 * Gives one finger or the mouse to a tool, in full-size pixels of the frame on screen: `onStart`,
 * `onMove`, then `onEnd`, or `onCancel` if a second finger lands; and `onHover`, null on leaving.
 * All five must be worklets: on phones the engine shares the JS thread and would delay them.
 * Two fingers and the middle button still zoom and pan. It takes the overlay's `toViewer` and `zoom`.
 */
export default function ToolSurface({ cursor = 'crosshair', zoom, ...toolProps }) {
    const gesture = Gesture.Simultaneous(...useToolGestures(toolProps), ...useZoomGestures(zoom));
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <View style={[StyleSheet.absoluteFill, { cursor }]} />
            </View>
        </GestureDetector>
    );
}
