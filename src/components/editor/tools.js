import BrushTool from '../background/BrushTool.js';
import EyedropperTool from '../background/EyedropperTool.js';
import TileOutlines from '../split/TileOutlines.js';
import BoxTool from '../subject/BoxTool.js';
import PathsOverlay from '../vectorize/PathsOverlay.js';
import CropTool from './CropTool.js';
import StraightenTool from './StraightenTool.js';

/**
 * What can be in hand over the picture: the engine's `view` that it needs, and an `Overlay` that
 * gets `{ frame, viewer, toViewer, zoom }` and draws in points of the viewer.
 */
export const TOOLS = {
    straighten: { view: 'result', Overlay: StraightenTool },
    crop: { view: 'uncropped', Overlay: CropTool },
    brush: { view: 'cutOverUncut', Overlay: BrushTool },
    eyedropper: { view: 'uncut', Overlay: EyedropperTool },
    box: { view: 'cutOverUncut', Overlay: BoxTool },
    vectorize: { view: 'traceable', Overlay: PathsOverlay },
    split: { view: 'uncut', Overlay: TileOutlines },
};
