import sortBy from 'lodash/sortBy.js';
import { createRunFinder } from '../../masks/byteMask.js';
import countContacts from '../layers/countContacts.js';
import { toneDistance } from './tones.js';

// A color is kept if area × contrast exceeds this cost for each pixel of boundary that it adds.
const COST_PER_BOUNDARY_PIXEL = 50;
const MIN_BOUNDARY_LENGTH = 24;
const MAX_ARTIFACT_CONTRAST = 60;

async function measureAreas(labels, labelCount, job) {
    const { width, data } = labels;
    const findRunEnd = createRunFinder(data);
    const areas = new Int32Array(labelCount);
    await job.inBands(labels, (top, bottom) => {
        for (let start = top * width, end; start < bottom * width; start = end) {
            end = findRunEnd(start, bottom * width);
            areas[data[start]] += end - start;
        }
    });
    return areas;
}

/**
 * The palette without the colors of JPEG ringing and chroma bleed, which form thin or tiny regions
 * with little contrast to a more frequent color.
 */
export default async function removeArtifactColors({ labels, edges, palette }, job) {
    const areas = await measureAreas(labels, palette.length, job);
    const contacts = await countContacts(labels, edges, palette.length, job);

    function isArtifactOf(label, otherLabel) {
        const contrast = toneDistance(palette[label].tone, palette[otherLabel].tone);
        const boundaryLength = MIN_BOUNDARY_LENGTH + contacts[label][otherLabel];
        return (
            contrast < MAX_ARTIFACT_CONTRAST &&
            areas[label] * contrast < COST_PER_BOUNDARY_PIXEL * boundaryLength
        );
    }

    const allLabels = [...palette.keys()];
    const keptLabels = allLabels.filter((label) => palette[label].isGround);
    const inkLabels = allLabels.filter((label) => !palette[label].isGround && areas[label] > 0);
    for (const label of sortBy(inkLabels, (inkLabel) => -palette[inkLabel].count)) {
        if (!keptLabels.some((keptLabel) => isArtifactOf(label, keptLabel))) keptLabels.push(label);
    }
    return palette.filter((swatch, label) => keptLabels.includes(label));
}
