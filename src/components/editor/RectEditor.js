import minBy from 'lodash/minBy.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import Svg, { Path } from 'react-native-svg';
import { mapPoint, mapRect } from '../../engine/geometry.js';
import { layout, TOUCH_TARGET } from '../../styles/theme.js';
import dragRect, { gripPoint, WHOLE } from '../../utilities/dragRect.js';
import { useShortcuts } from '../../utilities/pointerAndKeys';
import RectArea from './RectArea.js';
import RectGrip from './RectGrip.js';
import ToolSurface from './ToolSurface.js';

const GRIPS = [
    { x: -1, y: 0, edge: 'left' },
    { x: 0, y: -1, edge: 'top' },
    { x: 1, y: 0, edge: 'right' },
    { x: 0, y: 1, edge: 'bottom' },
    ...[-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x, y }))),
];
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
// A press that moves less than this many points draws nothing.
const SLIP = 4;

const outlineOf = ({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`;

/**
 * A rectangle in pixels of the frame to draw, move, resize and nudge. `onPoint` follows the handle
 * that is being moved, and gets null when none is.
 */
export default function RectEditor({ frame, viewer, toViewer, zoom, ...props }) {
    const { label, rect, ratio, onChange, onCommit, onPoint } = props;
    const { t } = useTranslation();
    const [active, setActive] = useState(WHOLE);
    const drag = useRef(null);
    const pointsBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * toViewer[0];

    function change(from, grip, move) {
        const changed = dragRect(from, grip, move, frame, ratio);
        onChange(changed);
        onPoint?.(grip === WHOLE ? null : gripPoint(changed, grip));
    }

    function nudge(grip, x, y) {
        change(rect, grip, { x, y });
        onCommit();
    }

    /** The grip under a point, or null where a drag draws a new rectangle. */
    function gripAt(point) {
        const distanceTo = (grip) => pointsBetween(point, gripPoint(rect, grip));
        const nearest = minBy(GRIPS, distanceTo);
        if (distanceTo(nearest) <= TOUCH_TARGET / 2) return nearest;
        const center = gripPoint(rect, WHOLE);
        const isInside =
            Math.abs(point.x - center.x) < rect.width / 2 &&
            Math.abs(point.y - center.y) < rect.height / 2;
        return isInside && (rect.width < frame.width || rect.height < frame.height) ? WHOLE : null;
    }

    function start(origin) {
        drag.current = { origin, rect, grip: gripAt(origin) };
        setActive(drag.current.grip ?? WHOLE);
    }

    function follow(point) {
        const { origin, grip } = drag.current;
        const move = { x: point.x - origin.x, y: point.y - origin.y };
        if (grip) return change(drag.current.rect, grip, move);
        if (pointsBetween(point, origin) < SLIP) return;
        const dot = dragRect({ x: 0, y: 0, width: 0, height: 0 }, WHOLE, origin, frame);
        const reach = { x: point.x - dot.x, y: point.y - dot.y };
        change(dot, { x: reach.x < 0 ? -1 : 1, y: reach.y < 0 ? -1 : 1 }, reach);
    }

    function finish() {
        onCommit();
        onPoint?.(null);
    }

    const nudgeBy =
        (pixels) =>
        ({ key }) =>
            nudge(active, ...ARROWS[key].map((sign) => sign * pixels));
    useShortcuts({ '(Arrow.*)': nudgeBy(1), 'Shift+(Arrow.*)': nudgeBy(10) }, useIsFocused());

    const outline = outlineOf(mapRect(toViewer, rect));
    return (
        <>
            <Svg aria-hidden {...viewer} style={layout.veil}>
                <Path
                    d={outlineOf(mapRect(toViewer, frame)) + outline}
                    fillRule="evenodd"
                    fillOpacity={0.55}
                />
                <Path d={outline} fill="none" stroke="white" strokeWidth={1.5} />
            </Svg>
            <ToolSurface
                toViewer={toViewer}
                zoom={zoom}
                onStart={start}
                onMove={follow}
                onEnd={finish}
                onCancel={finish}
            />
            <RectArea
                label={label}
                rect={rect}
                frame={frame}
                toViewer={toViewer}
                onFocus={() => setActive(WHOLE)}
                onMove={(x, y) => nudge(WHOLE, x, y)}
            />
            {GRIPS.map((grip) => {
                const point = gripPoint(rect, grip);
                return (
                    <RectGrip
                        key={`${grip.x} ${grip.y}`}
                        point={mapPoint(toViewer, point)}
                        isActive={grip === active}
                        isVertical={grip.x === 0}
                        label={grip.edge && t(`editor.edges.${grip.edge}`, { label })}
                        value={grip.x ? point.x : point.y}
                        max={grip.x ? frame.width : frame.height}
                        onFocus={() => setActive(grip)}
                        onMove={(pixels) => nudge(grip, pixels, pixels)}
                    />
                );
            })}
        </>
    );
}
