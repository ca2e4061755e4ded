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
    box: { view: 'cutOverUncut', Overlay: BoxTool },
    vectorize: { view: 'traceable', Overlay: PathsOverlay },
    split: { view: 'uncut', Overlay: TileOutlines },
};
