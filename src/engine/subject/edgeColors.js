import { forEachPixel, neighborsOf, nextRing } from './edgeBand.js';

const QUEUED = 1;
const FILLED = 2;

/** The photo's bytes, with the colors beside the band where the mask is `side` carried across it. */
async function spreadSide(side, photo, mask, band, job) {
    const { width, height } = photo;
    const colors = photo.data.slice();
    const states = new Uint8Array(mask.data.length);
    const around = new Int32Array(8);
    const claim = (at) => band.holds[at] && !states[at] && (states[at] = QUEUED);

    function fill(at) {
        let red = 0;
        let green = 0;
        let blue = 0;
        let count = 0;
        for (let n = neighborsOf(at, width, height, around) - 1; n >= 0; n--) {
            const other = around[n];
            if (band.holds[other] ? states[other] !== FILLED : mask.data[other] !== side) continue;
            red += colors[4 * other];
            green += colors[4 * other + 1];
            blue += colors[4 * other + 2];
            count++;
        }
        if (count === 0) return false;
        colors[4 * at] = red / count;
        colors[4 * at + 1] = green / count;
        colors[4 * at + 2] = blue / count;
        return true;
    }

    let ring = [];
    await forEachPixel(band.pixels, 8, job, (at) => fill(at) && claim(at) && ring.push(at));
    while (ring.length > 0) {
        for (const at of ring) states[at] = FILLED;
        ring = await nextRing(ring, photo, job, claim);
        await forEachPixel(ring, 8, job, fill);
    }
    return colors;
}

/** For each pixel of the edge band, the nearest colors of the subject and of what is behind it. */
export default async function edgeColors(photo, mask, band, job) {
    return {
        subject: await spreadSide(255, photo, mask, band, job),
        behind: await spreadSide(0, photo, mask, band, job),
    };
}
