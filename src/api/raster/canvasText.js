import once from 'lodash/once.js';
import FONT_FILES from '../../styles/fontFiles.js';
import { measureOnCanvas } from './drawOnCanvas.js';

const loaded = new Set();
const measuringContext = once(() => new OffscreenCanvas(1, 1).getContext('2d'));

export async function loadFont(name) {
    if (loaded.has(name)) return;
    self.fonts.add(await new FontFace(name, `url("${FONT_FILES[name]}")`).load());
    loaded.add(name);
}

export const measureText = (line) => measureOnCanvas(measuringContext(), line);
