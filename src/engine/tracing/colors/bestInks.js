import { agreement } from './tones.js';

// Area counts less than in full, so that a small detail outweighs one more shade of a large one.
const AREA_POWER = 0.6;
const ROUNDS = 3;

/** The `most` inks that stand in best for all of them. They stay as they are: none is averaged. */
export default async function bestInks(inks, grounds, most, job) {
    if (inks.length <= most) return inks;
    const weights = inks.map(({ count }) => count ** AREA_POWER);
    const lossesWith = ({ tone }) =>
        inks.map((ink, at) => weights[at] * agreement(tone, ink.tone, ink.tone));
    const losses = new Map([...grounds, ...inks].map((swatch) => [swatch, lossesWith(swatch)]));

    function bestBeside(chosen) {
        const soFar = inks.map((ink, at) => Math.min(...chosen.map((one) => losses.get(one)[at])));
        const totals = inks.map((ink) =>
            losses.get(ink).reduce((sum, loss, at) => sum + Math.min(loss, soFar[at]), 0),
        );
        return inks[totals.indexOf(Math.min(...totals))];
    }

    // The first round fills the places; each later one reconsiders them in turn.
    const chosen = [];
    for (let turn = 0; turn < ROUNDS * most; turn++) {
        if (chosen.length === most) chosen.shift();
        chosen.push(bestBeside([...grounds, ...chosen]));
        await job.breathe();
    }
    return chosen;
}
