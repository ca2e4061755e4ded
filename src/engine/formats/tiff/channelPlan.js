import times from 'lodash/times.js';
import KisscutError from '../../KisscutError.js';
import { PHOTOMETRIC, TAG } from './tiffTags.js';

function paletteOf({ page, bits }) {
    const size = 2 ** bits;
    const entries = page.numbers(TAG.colorMap, 3 * size);
    if (entries.length < 3 * size) throw new KisscutError('open.damaged');
    // Early programs wrote 8-bit entries where 16-bit ones belong.
    const unit = entries.some((entry) => entry > 255) ? 256 : 1;
    const levels = Uint8ClampedArray.from(entries, (entry) => Math.floor(entry / unit));
    return times(3, (channel) => levels.subarray(channel * size, (channel + 1) * size));
}

/**
 * Where the bytes of a pixel come from: `colors` and perhaps `alpha`, each a `{ sample, levels }`
 * that names one of the file's samples and the byte for each of its values.
 */
export default function channelPlan(layout) {
    const { bits, photometric, colorSamples, alphaSample } = layout;
    const length = 2 ** bits;
    const rising = Uint8ClampedArray.from({ length }, (_, value) => (value * 255) / (length - 1));
    const alpha = alphaSample === null ? null : { sample: alphaSample, levels: rising };

    let tables = times(Math.max(3, colorSamples), () => rising);
    if (photometric === PHOTOMETRIC.palette) tables = paletteOf(layout);
    if (photometric === PHOTOMETRIC.whiteIsZero) tables.fill(rising.slice().reverse());
    // The two color axes of Lab are signed, and come out with zero at 128.
    if (photometric === PHOTOMETRIC.lab) {
        tables.fill(
            rising.map((_, value) => ((value ^ (length / 2)) * 256) / length),
            1,
        );
    }
    const colors = tables.map((levels, channel) => ({ sample: channel % colorSamples, levels }));
    return { colors, alpha };
}
