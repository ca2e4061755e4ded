import minBy from 'lodash/minBy.js';
import { toneDistance } from '../colors/tones.js';
import { forEachPixel, ringOf } from './pixelLists.js';

const [UNSEEN, IN_HAND, KEPT] = [0, 1, 2];

const DOT_CONTRAST = 110;
const STAIN_CONTRAST = 40;

/**
 * Gives each patch that is too small the likest label that it touches. There is a least area for a
 * `dot` that stands out alone, like that of an i; for a faint `shade`; and for any other `stain`.
 */
export default async function removeSpecks(labels, edges, palette, leastArea, job) {
    const { data } = labels;
    const ring = ringOf(labels);
    const states = new Uint8Array(data.length);
    const patch = [];
    let area = 0;

    /** Gathers a pixel's patch, and stops as soon as it proves large. */
    function isLarge(first) {
        patch[0] = first;
        states[first] = IN_HAND;
        area = 1;
        for (let index = 0; index < area; index++) {
            for (let way = 0; way < 8; way++) {
                const next = patch[index] + ring[way];
                if (data[next] !== data[first] || states[next] === IN_HAND) continue;
                if (states[next] === KEPT || area >= leastArea.shade) return true;
                states[next] = IN_HAND;
                patch[area++] = next;
            }
        }
        return false;
    }

    function heirOf(label) {
        const touched = new Set();
        for (let index = 0; index < area; index++) {
            for (let way = 0; way < 8; way++) touched.add(data[patch[index] + ring[way]]);
        }
        touched.delete(label);
        const contrastWith = (other) => toneDistance(palette[label].tone, palette[other].tone);
        const heir = minBy([...touched], contrastWith) ?? label;
        const contrast = contrastWith(heir);
        let kind = contrast > STAIN_CONTRAST ? 'stain' : 'shade';
        if (touched.size === 1 && contrast > DOT_CONTRAST) kind = 'dot';
        return area >= leastArea[kind] ? label : heir;
    }

    await forEachPixel(edges, job, (first) => {
        if (states[first] !== UNSEEN) return;
        const label = data[first];
        const heir = isLarge(first) ? label : heirOf(label);
        for (let index = 0; index < area; index++) {
            data[patch[index]] = heir;
            states[patch[index]] = heir === label ? KEPT : UNSEEN;
        }
    });
}
