import clamp from 'lodash/clamp.js';
import { useToolOptions } from '../../state/WorkbenchContext.js';

/** In points of the viewer, so that a size suits any picture at any zoom. */
export const BRUSH_SIZE_RANGE = { min: 4, max: 100 };
const DEFAULT_BRUSH = { kind: 'protect', size: 24 };

/** The workbench change that multiplies the brush size by `factor`. */
export const scaleBrushSize =
    (factor) =>
    ({ toolOptions }) => {
        const brush = { ...DEFAULT_BRUSH, ...toolOptions.brush };
        const size = clamp(
            Math.round(brush.size * factor),
            BRUSH_SIZE_RANGE.min,
            BRUSH_SIZE_RANGE.max,
        );
        return { toolOptions: { ...toolOptions, brush: { ...brush, size } } };
    };

/** Returns `[{ kind, size }, change]`. */
export default function useBrush() {
    return useToolOptions('brush', DEFAULT_BRUSH);
}
