import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { invert, mapRect, pixelsTouched, scaledSize } from '../../engine/geometry.js';
import useFrame from '../../state/useFrame.js';
import { shownFrame, useWorkbench } from '../../state/WorkbenchContext.js';
import { frameToViewer } from './viewport.js';

const REST_MS = 100;
// Rendered beyond the viewer's edges, so that a short pan stays sharp.
const SPARE_POINTS = 160;

const contains = (outer, inner) =>
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.width >= inner.x + inner.width &&
    outer.y + outer.height >= inner.y + inner.height;

function frameAtRest(state) {
    const frame = shownFrame(state);
    return state.zoom.scale > 1.01 && state.progress === null && frame?.isFinal ? frame : null;
}

/** True pixels of the part that is zoomed in on; `isGood` while they are current and fill the viewer. */
export default function useCloseUp(id) {
    const whole = useWorkbench(frameAtRest);
    const zoom = useWorkbench((state) => state.zoom);
    const viewer = useWorkbench((state) => state.viewerSize);

    const wanted = useMemo(() => {
        if (!whole) return null;
        const toViewer = frameToViewer(whole, viewer, zoom);
        const visible = pixelsTouched(mapRect(invert(toViewer), viewer), whole);
        const region = pixelsTouched(visible, whole, SPARE_POINTS / toViewer[0]);
        if (region.width * region.height === 0) return null;
        const box = scaledSize(region, toViewer[0] * PixelRatio.get());
        return { view: whole.view, region, box, visible, partOf: whole.uri };
    }, [whole, viewer, zoom]);

    const { request, frame } = useFrame(id, wanted, REST_MS);
    if (!frame) return null;
    return {
        ...frame,
        isGood: request.partOf === wanted?.partOf && contains(frame.region, wanted.visible),
    };
}
