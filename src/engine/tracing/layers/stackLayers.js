import maxBy from 'lodash/maxBy.js';
import pull from 'lodash/pull.js';
import sumBy from 'lodash/sumBy.js';
import { OPAQUE } from '../colors/tones.js';
import countContacts from './countContacts.js';

/** What a label is to a layer: one that it lies on, its own, or one that will hide it. */
export const [BELOW, OWN, ABOVE] = [0, 1, 2];

const isOpaque = ({ word }) => word >> 24 === -1;

/** All inks as one black layer. */
export const silhouetteLayer = (palette) => ({
    word: OPAQUE,
    roles: Uint8Array.from(palette, ({ isGround }) => (isGround ? BELOW : OWN)),
});

/**
 * One layer for each ink, bottom first: its `word`, and the `roles` of all labels. Layers go from
 * the outside in, so an inner shape lies on the one around it and their edge is drawn only once.
 */
export default async function stackLayers(labels, edges, palette, job) {
    const contacts = await countContacts(labels, edges, palette.length, job);
    const all = [...palette.keys()];
    const placed = all.filter((label) => palette[label].isGround);
    const waiting = all.filter((label) => !placed.includes(label) && contacts[label].some(Boolean));
    const layers = [];
    while (waiting.length > 0) {
        // A translucent ink hides nothing, so nothing may lie under it.
        const own =
            waiting.find((label) => !isOpaque(palette[label])) ??
            maxBy(waiting, (label) => sumBy(placed, (other) => contacts[label][other]));
        const roleOf = (label) => (waiting.includes(label) ? ABOVE : BELOW);
        const roles = Uint8Array.from(all, (label) => (label === own ? OWN : roleOf(label)));
        layers.push({ word: palette[own].word, roles });
        pull(waiting, own);
        placed.push(own);
    }
    return layers;
}
