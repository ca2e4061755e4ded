import clamp from 'lodash/clamp.js';
import { useMemo, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { shownFrame, useWorkbenchStore } from '../../state/WorkbenchContext.js';
import { frameToViewer } from './viewport.js';

const BUTTON_FACTOR = 1.5;

/** Zoom and pan for buttons, keys, the wheel and tools. `ref` belongs on the zoomable view. */
export default function useZoomControls() {
    const ref = useRef(null);
    const { getState } = useWorkbenchStore();

    return useMemo(() => {
        /**
         * Zooms around a point of the viewer, or its center, and returns the new transform. On phones
         * the view reports it only later, so a gesture passes it back in as `previous`.
         */
        function zoomBy(factor, point, previous) {
            if (!ref.current) return;
            const { scale, translateX, translateY, maxScale, containerSize } = {
                ...ref.current.getState(),
                ...previous,
            };
            const change = clamp(scale * factor, 1, maxScale) / scale;
            const x = point ? point.x - containerSize.width / 2 : 0;
            const y = point ? point.y - containerSize.height / 2 : 0;
            const next = {
                scale: scale * change,
                translateX: x + (translateX - x) * change,
                translateY: y + (translateY - y) * change,
            };
            ref.current.setTransformState(next, false);
            return next;
        }

        function panBy(x, y, previous) {
            if (!ref.current) return;
            const { scale, translateX, translateY } = { ...ref.current.getState(), ...previous };
            const next = { scale, translateX: translateX + x, translateY: translateY + y };
            ref.current.setTransformState(next, false);
            return next;
        }

        function showActualPixels() {
            const { viewerSize, zoom } = getState();
            const frame = shownFrame(getState());
            if (frame) zoomBy(1 / PixelRatio.get() / frameToViewer(frame, viewerSize, zoom)[0]);
        }

        return {
            ref,
            zoomBy,
            panBy,
            showActualPixels,
            zoomIn: () => zoomBy(BUTTON_FACTOR),
            zoomOut: () => zoomBy(1 / BUTTON_FACTOR),
            fit: () => ref.current?.reset(false),
        };
    }, [getState]);
}
