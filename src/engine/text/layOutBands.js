import { chain, scaling, translation } from '../geometry.js';
import { hasBand } from '../pipeline.js';
import openTypeface, { EM } from './openTypeface.js';
import wrapText from './wrapText.js';

const LEAST_ASCENT = 0.95 * EM;
const LEAST_DESCENT = 0.28 * EM;
const PADDING = 0.3 * EM;
const LARGEST_SIDE_SHARE = 0.05;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

function measuredLines(text, room, { measure }) {
    return wrapText(text.trim(), (line) => measure(line).advance <= room).map((line) => {
        const { advance, ink } = measure(line);
        // Script letters swing out past their own width.
        const left = Math.min(0, ink.x);
        return { line, ink, left, width: Math.max(advance, ink.x + ink.width) - left };
    });
}

async function layOutBand(band, width, job) {
    if (!hasBand(band)) return { height: 0, layers: [] };
    const { text, font, size, color, align } = band;
    const typeface = await openTypeface(band, job);
    const side = Math.min((PADDING * size) / EM, width * LARGEST_SIDE_SHARE);
    const room = width - 2 * side;
    const lines = await job.remember('band', [text, font, room / size], () =>
        measuredLines(text, (room * EM) / size, typeface),
    );

    const largest = (valueOf) => Math.max(...lines.map(valueOf));
    // Where a single letter is wider than the picture, the text shrinks.
    const scale = Math.min(size / EM, room / largest((line) => line.width));
    const ascent = largest(({ ink }) => Math.max(LEAST_ASCENT, -ink.y));
    const pitch = ascent + largest(({ ink }) => Math.max(LEAST_DESCENT, ink.y + ink.height));
    return {
        height: Math.ceil((2 * PADDING + lines.length * pitch) * scale),
        layers: lines.map(({ line, left, width: lineWidth }, index) => ({
            ...typeface.layerOf(line, color),
            matrix: chain(
                translation(-left, PADDING + ascent + index * pitch),
                scaling(scale),
                translation(side + (room - lineWidth * scale) * SHARE_BEFORE[align], 0),
            ),
        })),
    };
}

/** The title's and the caption's band at a width, each as its `height` and its `layers`. */
export default function layOutBands({ title, caption }, width, job) {
    return Promise.all([title, caption].map((band) => layOutBand(band, width, job)));
}
