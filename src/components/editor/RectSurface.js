import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_TARGET } from '../../styles/theme.js';
import {
    dragRect,
    drawRect,
    findGrip,
    getGripPoint,
    isSameGrip,
    WHOLE,
} from '../../utilities/dragRect.js';
import ToolSurface from './ToolSurface.js';
import useSharedValueState from './useSharedValueState.js';

// A press that moves less than this many points draws nothing.
const MIN_DRAW_DISTANCE = 4;

/**
 * The gestures that draw, move and resize a rectangle. They write the shared values `liveRect`,
 * `isResizing` and `loupePoint`, and call `onDragEnd(rect, grip)` on release.
 */
export default function RectSurface({ bounds, ratio, toViewer, zoom, ...props }) {
    const { liveRect, isResizing, loupePoint, onDragEnd } = props;
    const dragStart = useSharedValue(null);
    const hoverCursor = useSharedValue(null);
    const pointsPerPixel = toViewer[0];
    const gripRadius = TOUCH_TARGET / 2 / pointsPerPixel;

    function trackHover(point) {
        'worklet';
        const grip = point && findGrip(liveRect.get(), point, gripRadius, bounds);
        const isOnPicture =
            point &&
            point.x >= 0 &&
            point.y >= 0 &&
            point.x <= bounds.width &&
            point.y <= bounds.height;
        hoverCursor.set(grip && grip.cursor);
        loupePoint.set(
            isOnPicture && !grip ? { x: Math.round(point.x), y: Math.round(point.y) } : null,
        );
    }

    function startDrag(origin) {
        'worklet';
        const rect = liveRect.get();
        dragStart.set({ origin, rect, grip: findGrip(rect, origin, gripRadius, bounds) });
    }

    function showRect(rect, grip) {
        'worklet';
        liveRect.set(rect);
        isResizing.set(!isSameGrip(grip, WHOLE));
        loupePoint.set(isSameGrip(grip, WHOLE) ? null : getGripPoint(rect, grip));
    }

    function continueDrag(point) {
        'worklet';
        const { origin, rect, grip } = dragStart.get();
        const move = { x: point.x - origin.x, y: point.y - origin.y };
        if (grip) {
            showRect(dragRect(rect, grip, move, bounds, ratio), grip);
        } else if (Math.hypot(move.x, move.y) * pointsPerPixel >= MIN_DRAW_DISTANCE) {
            const drawn = drawRect(origin, point, bounds, ratio);
            showRect(drawn.rect, drawn.grip);
        }
    }

    function endDrag() {
        'worklet';
        showRect(liveRect.get(), WHOLE);
        scheduleOnRN(onDragEnd, liveRect.get(), dragStart.get().grip ?? WHOLE);
    }

    function cancelDrag() {
        'worklet';
        showRect(dragStart.get().rect, WHOLE);
    }

    return (
        <ToolSurface
            toViewer={toViewer}
            zoom={zoom}
            cursor={useSharedValueState(hoverCursor) ?? 'crosshair'}
            onHover={trackHover}
            onStart={startDrag}
            onMove={continueDrag}
            onEnd={endDrag}
            onCancel={cancelDrag}
        />
    );
}
