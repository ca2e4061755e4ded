import round from 'lodash/round.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invert, mapPoint } from '../../engine/geometry.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import ToolSurface from '../editor/ToolSurface.js';
import BrushMarks from './BrushMarks.js';
import ToolCursor, { restingPoint } from './ToolCursor.js';
import useBrush from './useBrush.js';

// In points of the viewer. Closer ones add work and no shape.
const LEAST_SPACING = 2;

export default function BrushTool(overlay) {
    const { frame, toViewer, zoom } = overlay;
    const { t } = useTranslation();
    const [{ kind, size }] = useBrush();
    const strokes = usePipeline('bg.protectMask');
    const { edit } = useEdit();
    const [point, setPoint] = useState(null);
    const path = useRef([]);
    const radius = Math.max(1, Math.round(size / 2 / toViewer[0]));

    function strokeAlong(points) {
        const toOpened = invert(frame.placement);
        const opened = points.map((one) => mapPoint(toOpened, one));
        return {
            points: opened.flatMap(({ x, y }) => [round(x, 1), round(y, 1)]),
            radius,
            erase: kind === 'erase',
            remove: kind === 'remove',
        };
    }

    function paint(points) {
        edit(({ bg }) => ({ 'bg.protectMask': [...bg.protectMask, strokeAlong(points)] }));
    }

    function extend(to) {
        const last = path.current.at(-1);
        if (!last || Math.hypot(to.x - last.x, to.y - last.y) * toViewer[0] >= LEAST_SPACING) {
            path.current.push(to);
        }
        setPoint(to);
    }

    function lift(at) {
        path.current = [];
        setPoint(at);
    }

    function finish(at) {
        extend(at);
        paint(path.current);
        lift(at);
    }

    const shown = path.current.length ? [...strokes, strokeAlong(path.current)] : strokes;
    return (
        <>
            <BrushMarks {...overlay} strokes={shown} />
            <ToolSurface
                toViewer={toViewer}
                zoom={zoom}
                onHover={setPoint}
                onStart={extend}
                onMove={extend}
                onEnd={finish}
                onCancel={lift}
            />
            <ToolCursor
                {...overlay}
                label={t('background.brush')}
                point={point ?? restingPoint(overlay)}
                diameter={2 * radius * toViewer[0]}
                onMove={setPoint}
                onPress={(at) => paint([at])}
            />
        </>
    );
}
