import once from 'lodash/once.js';
import KisscutError from '../../engine/KisscutError.js';
import FONT_FILES from '../../styles/fontFiles.js';
import { measureOnCanvas } from './drawOnCanvas.js';

const loaded = new Set();
const measuringContext = once(() => new OffscreenCanvas(1, 1).getContext('2d'));

export async function loadFont(name) {
    if (loaded.has(name)) return;
    const face = await new FontFace(name, `url("${FONT_FILES[name]}")`).load().catch(() => {
        throw new KisscutError('partMissing');
    });
    self.fonts.add(face);
    loaded.add(name);
}

export const measureText = (line) => measureOnCanvas(measuringContext(), line);
