const SWEEPS = 4;
const UNREACHED = 3 * 256;

/**
 * For each pixel, the least change of color that a path from a seed must cross to reach it: the
 * range of each channel along the way, summed, plus `stepCost` for each step. Shading and noise add
 * little, an outline adds much. Sweeping down and up a few times comes close to the true least.
 */
export default async function barriersFrom(isSeed, photo, stepCost, job) {
    const { width, height, data } = photo;
    const count = width * height;
    const barriers = new Float32Array(isSeed).map((is) => (is ? 0 : UNREACHED));
    const steps = new Uint16Array(count);
    const lowest = data.slice();
    const highest = data.slice();

    function reach(at, from) {
        if (barriers[from] + stepCost >= barriers[at]) return;
        let barrier = (steps[from] + 1) * stepCost;
        for (let channel = 0; channel < 3; channel++) {
            const level = data[4 * at + channel];
            const low = lowest[4 * from + channel];
            const high = highest[4 * from + channel];
            barrier += (level > high ? level : high) - (level < low ? level : low);
        }
        if (barrier >= barriers[at]) return;
        barriers[at] = barrier;
        steps[at] = steps[from] + 1;
        for (let channel = 0; channel < 3; channel++) {
            const level = data[4 * at + channel];
            lowest[4 * at + channel] = Math.min(level, lowest[4 * from + channel]);
            highest[4 * at + channel] = Math.max(level, highest[4 * from + channel]);
        }
    }

    for (let sweep = 0; sweep < SWEEPS; sweep++) {
        const [first, way] = sweep % 2 ? [count - 1, -1] : [0, 1];
        await job.inBands({ width: 6 * width, height }, (top, bottom) => {
            for (let passed = top * width; passed < bottom * width; passed++) {
                const at = first + way * passed;
                if (passed % width) reach(at, at - way);
                if (passed >= width) reach(at, at - way * width);
            }
        });
    }
    return barriers;
}
