import round from 'lodash/round.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { invert, mapPoint } from '../../engine/geometry.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import ToolSurface from '../editor/ToolSurface.js';
import ActiveStroke from './ActiveStroke.js';
import BrushMarks from './BrushMarks.js';
import ToolCursor from './ToolCursor.js';
import useBrush from './useBrush.js';

// In points of the viewer. Closer points add work and no shape.
const MIN_POINT_SPACING = 2;

export default function BrushTool(overlay) {
    const { frame, toViewer, zoom } = overlay;
    const { t } = useTranslation();
    const [{ kind, size }] = useBrush();
    const strokes = usePipeline('bg.protectMask');
    const { edit } = useEdit();
    const pointer = useSharedValue(null);
    const activePoints = useSharedValue([]);
    const isPainting = useSharedValue(false);
    const pointsPerPixel = toViewer[0];
    const radius = Math.max(1, Math.round(size / 2 / pointsPerPixel));
    const diameter = 2 * radius * pointsPerPixel;

    // A finished stroke stays on screen until BrushMarks has it, so that it does not blink.
    useEffect(() => {
        scheduleOnUI(() => {
            'worklet';
            if (!isPainting.get()) activePoints.set([]);
        });
    }, [strokes, isPainting, activePoints]);

    function addStroke(points) {
        const toOpened = invert(frame.placement);
        const stroke = {
            points: points
                .map((point) => mapPoint(toOpened, point))
                .flatMap(({ x, y }) => [round(x, 1), round(y, 1)]),
            radius,
            erase: kind === 'erase',
            remove: kind === 'remove',
        };
        edit(({ bg }) => ({ 'bg.protectMask': [...bg.protectMask, stroke] }));
    }

    function movePointer(point) {
        'worklet';
        pointer.set(point);
    }

    function startStroke(point) {
        'worklet';
        pointer.set(point);
        activePoints.set([point]);
        isPainting.set(true);
    }

    function extendStroke(point) {
        'worklet';
        pointer.set(point);
        const points = activePoints.get();
        const last = points[points.length - 1];
        const distance = Math.hypot(point.x - last.x, point.y - last.y) * pointsPerPixel;
        if (distance >= MIN_POINT_SPACING) activePoints.set([...points, point]);
    }

    function endStroke(point) {
        'worklet';
        isPainting.set(false);
        scheduleOnRN(addStroke, [...activePoints.get(), point]);
    }

    function cancelStroke() {
        'worklet';
        isPainting.set(false);
        activePoints.set([]);
    }

    return (
        <>
            <BrushMarks {...overlay} strokes={strokes} />
            <ActiveStroke {...overlay} points={activePoints} kind={kind} diameter={diameter} />
            <ToolSurface
                toViewer={toViewer}
                zoom={zoom}
                onHover={movePointer}
                onStart={startStroke}
                onMove={extendStroke}
                onEnd={endStroke}
                onCancel={cancelStroke}
            />
            <ToolCursor
                {...overlay}
                label={t('background.brush')}
                pointer={pointer}
                diameter={diameter}
                onPress={(point) => addStroke([point])}
            />
        </>
    );
}
