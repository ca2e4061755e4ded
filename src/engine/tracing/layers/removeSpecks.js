import { edgePixels, forEachPixel, ringOf } from './pixelLists.js';

const [UNSEEN, IN_HAND, KEPT] = [0, 1, 2];

/** Gives each patch of less than `leastArea` pixels the label that it touches most. */
export default async function removeSpecks(labels, labelCount, leastArea, job) {
    const { data } = labels;
    const ring = ringOf(labels);
    const states = new Uint8Array(data.length);
    const touches = new Int32Array(labelCount);

    await forEachPixel(await edgePixels(labels, job), job, (first) => {
        if (states[first] !== UNSEEN) return;
        const label = data[first];
        const patch = [first];
        let isKept = false;
        states[first] = IN_HAND;
        touches.fill(0);
        for (let index = 0; index < patch.length && !isKept; index++) {
            for (let way = 0; way < 8; way++) {
                const next = patch[index] + ring[way];
                if (next < 0 || next >= data.length) isKept = true;
                else if (data[next] !== label) touches[data[next]]++;
                else if (states[next] === KEPT) isKept = true;
                else if (states[next] === UNSEEN) {
                    states[next] = IN_HAND;
                    patch.push(next);
                }
            }
            isKept ||= patch.length >= leastArea;
        }
        const heir = isKept ? label : touches.indexOf(Math.max(...touches));
        for (const at of patch) {
            data[at] = heir;
            states[at] = isKept ? KEPT : UNSEEN;
        }
    });
}
