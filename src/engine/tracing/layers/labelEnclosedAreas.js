import { findHoles } from '../../masks/findPieces.js';
import { runsOfMask } from '../../masks/findRuns.js';
import { fillRuns } from '../../masks/runs.js';

/** Relabels the background that inks enclose, in place. Returns the palette with that new ink. */
export default async function labelEnclosedAreas({ labels, palette }, job) {
    const grounds = palette.filter(({ isGround }) => isGround);
    const inkRuns = await runsOfMask(labels, grounds.length, job);
    await fillRuns(await findHoles(inkRuns, job), labels.data, palette.length, job);
    return [...palette, { ...grounds.at(-1), isGround: false }];
}
