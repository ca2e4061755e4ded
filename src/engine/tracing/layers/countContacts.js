import { forEachPixel, sidesOf } from './pixelLists.js';

/** A matrix whose entry `[a][b]` is the length in pixels of the boundary between two labels. */
export default async function countContacts(labels, edges, labelCount, job) {
    const { data } = labels;
    const sides = sidesOf(labels);
    const contacts = Array.from({ length: labelCount }, () => new Int32Array(labelCount));
    await forEachPixel(edges, job, (index) => {
        for (let side = 0; side < 4; side++) {
            const neighborLabel = data[index + sides[side]];
            if (neighborLabel !== data[index]) contacts[data[index]][neighborLabel]++;
        }
    });
    return contacts;
}
