import { Platform } from 'react-native';
import { chain, scaledSize, scaleToFit, scaling, translation } from '../../engine/geometry.js';
import { shownFrame, useWorkbench } from '../../state/WorkbenchContext.js';

// Room around the fitted picture, for the handles of a crop at its very edge.
const INSET = 16;
// On Android, a drag from nearer the screen's side is the system's Back gesture.
const SIDE_INSET = Platform.OS === 'android' ? 32 : INSET;

export const roomIn = (viewer) => ({
    width: Math.max(1, viewer.width - 2 * SIDE_INSET),
    height: Math.max(1, viewer.height - 2 * INSET),
});

export const fittedSize = (frame, viewer) => scaledSize(frame, scaleToFit(frame, roomIn(viewer)));

/** The matrix from full-size pixels of a frame to points of the viewer. */
export function frameToViewer(frame, viewer, { scale, translateX, translateY }) {
    const fitted = fittedSize(frame, viewer);
    return chain(
        translation(-frame.width / 2, -frame.height / 2),
        scaling((scale * fitted.width) / frame.width, (scale * fitted.height) / frame.height),
        translation(viewer.width / 2 + translateX, viewer.height / 2 + translateY),
    );
}

/** The frame on screen, the viewer's size and the matrix between them; null before the first. */
export function useViewport() {
    const frame = useWorkbench(shownFrame);
    const viewer = useWorkbench(({ viewerSize }) => viewerSize);
    const zoom = useWorkbench((state) => state.zoom);
    return frame ? { frame, viewer, toViewer: frameToViewer(frame, viewer, zoom) } : null;
}
