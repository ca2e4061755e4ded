import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
} from 'react-native-reanimated';
import { mapRect, rectOf } from '../../engine/geometry.js';
import { dragRect, getGripPoint, GRIPS, isSameGrip, WHOLE } from '../../utilities/dragRect.js';
import { useShortcuts } from '../../utilities/pointerAndKeys';
import Loupe from './Loupe.js';
import RectArea from './RectArea.js';
import RectGrip from './RectGrip.js';
import RectShade from './RectShade.js';
import RectSize from './RectSize.js';
import RectSurface from './RectSurface.js';
import ThirdsGrid from './ThirdsGrid.js';
import { toViewerRect } from './toolGeometry.js';

const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };

/** A shared value that a drag moves ahead of `rect`. It returns to `rect` when `dragCount` changes. */
function useLiveRect({ x, y, width, height }, dragCount) {
    const liveRect = useSharedValue({ x, y, width, height });
    useEffect(
        () => liveRect.set({ x, y, width, height }),
        [liveRect, x, y, width, height, dragCount],
    );
    return liveRect;
}

/** A rectangle in pixels of the frame to draw, move, resize and nudge. Each gesture calls `onChange` once. */
export default function RectEditor({ frame, viewer, toViewer, zoom, ...props }) {
    const { label, rect, ratio, showsGrid, showsLoupe, onChange } = props;
    const { t } = useTranslation();
    const [activeGrip, setActiveGrip] = useState(WHOLE);
    const [dragCount, setDragCount] = useState(0);
    const liveRect = useLiveRect(rect, dragCount);
    const isResizing = useSharedValue(false);
    const loupePoint = useSharedValue(null);
    const viewerRect = useDerivedValue(() => toViewerRect(toViewer, liveRect.get()));
    const boxStyle = useAnimatedStyle(() => {
        const { x, y, width, height } = viewerRect.get();
        return { left: x, top: y, width, height };
    });

    function commitDrag(draggedRect, grip) {
        setActiveGrip(grip);
        setDragCount((count) => count + 1);
        if (!isEqual(draggedRect, rect)) onChange(draggedRect);
    }

    function nudgeGrip(grip, x, y) {
        const nudgedRect = dragRect(rect, grip, { x, y }, frame, ratio);
        onChange(nudgedRect);
        loupePoint.set(isSameGrip(grip, WHOLE) ? null : getGripPoint(nudgedRect, grip));
    }

    const nudgeBy =
        (pixels) =>
        ({ key }) =>
            nudgeGrip(activeGrip, ...ARROWS[key].map((sign) => sign * pixels));
    useShortcuts({ '(Arrow.*)': nudgeBy(1), 'Shift+(Arrow.*)': nudgeBy(10) }, useIsFocused());

    return (
        <>
            <RectShade
                viewer={viewer}
                outerRect={mapRect(toViewer, frame)}
                innerRect={viewerRect}
            />
            {showsGrid && <ThirdsGrid viewer={viewer} rect={viewerRect} />}
            <RectSurface
                bounds={rectOf(frame)}
                ratio={ratio}
                toViewer={toViewer}
                zoom={zoom}
                liveRect={liveRect}
                isResizing={isResizing}
                loupePoint={loupePoint}
                onDragEnd={commitDrag}
            />
            <Animated.View style={[styles.box, boxStyle]}>
                <RectArea
                    label={label}
                    rect={rect}
                    frame={frame}
                    onFocus={() => setActiveGrip(WHOLE)}
                    onMove={(x, y) => nudgeGrip(WHOLE, x, y)}
                />
                {GRIPS.map((grip) => (
                    <RectGrip
                        key={`${grip.x} ${grip.y}`}
                        grip={grip}
                        isActive={isSameGrip(grip, activeGrip)}
                        label={grip.edge && t(`editor.edges.${grip.edge}`, { label })}
                        value={getGripPoint(rect, grip)[grip.x ? 'x' : 'y']}
                        max={grip.x ? frame.width : frame.height}
                        onFocus={() => setActiveGrip(grip)}
                        onMove={(pixels) => nudgeGrip(grip, pixels, pixels)}
                    />
                ))}
            </Animated.View>
            <RectSize liveRect={liveRect} isResizing={isResizing} />
            {showsLoupe && (
                <Loupe frame={frame} viewer={viewer} toViewer={toViewer} point={loupePoint} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    box: { position: 'absolute', pointerEvents: 'none' },
});
