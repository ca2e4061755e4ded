import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { invert, mapRect, pixelsTouched, scaledSize } from '../../engine/geometry.js';
import { useReportError } from '../../state/NoticeContext.js';
import { useServices } from '../../state/ServicesContext.js';
import useItemJobs from '../../state/useItemJobs.js';
import { useWorkbench } from '../../state/WorkbenchContext.js';
import { useViewport } from './viewport.js';

const REST_MS = 100;
// Rendered beyond the viewer's edges, so that a short pan stays sharp.
const SPARE_POINTS = 160;

const contains = (outer, inner) =>
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.width >= inner.x + inner.width &&
    outer.y + outer.height >= inner.y + inner.height;

/** True pixels of the part that is zoomed in on, while they are current and fill the viewer. */
export default function useCloseUp(id) {
    const { engine } = useServices();
    const runJob = useItemJobs();
    const report = useReportError();
    const viewport = useViewport();
    const isAtRest = useWorkbench(({ zoom, progress }) => zoom.scale > 1.01 && progress === null);
    const [closeUp, setCloseUp] = useState(null);

    const frame = isAtRest && viewport?.frame.isFinal ? viewport.frame : null;
    const visible =
        frame && pixelsTouched(mapRect(invert(viewport.toViewer), viewport.viewer), frame);
    const { x, y, width, height } = visible ?? {};
    const pointsAPixel = viewport?.toViewer[0];

    useEffect(() => {
        if (!frame || !width || !height) return;
        const controller = new AbortController();
        const { signal } = controller;
        const region = pixelsTouched({ x, y, width, height }, frame, SPARE_POINTS / pointsAPixel);
        const box = scaledSize(region, pointsAPixel * PixelRatio.get());
        const keep = (part) =>
            signal.aborted ? engine.dismiss(part.uri) : setCloseUp({ ...part, of: frame });
        const timer = setTimeout(
            () =>
                runJob('preview', id, { view: frame.view, region, box }, { signal }).then(
                    keep,
                    report,
                ),
            REST_MS,
        );
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [engine, runJob, report, id, frame, x, y, width, height, pointsAPixel]);

    return (
        closeUp && { ...closeUp, isGood: closeUp.of === frame && contains(closeUp.region, visible) }
    );
}
