import times from 'lodash/times.js';
import { bytesAt, fieldReader, hasText, viewOf } from '../containers/binary.js';
import { SAME_PRIMARIES } from './codedColorSpace.js';
import { lightOfLightness } from './convertLab.js';
import { SRGB_OF_XYZ } from './srgb.js';

const [MODEL_AT, CONNECTION_AT, TAGS_AT] = [16, 20, 128];
const PARAMETER_COUNTS = [1, 3, 4, 5, 7];

/** Whether an ICC profile describes 'RGB ', 'GRAY' or 'CMYK' pixels. */
export const describes = (profile, model) => Boolean(profile) && hasText(profile, model, MODEL_AT);

function tagsOf(profile) {
    const { number, text } = fieldReader(profile, TAGS_AT);
    const tags = {};
    for (let count = number(4); count > 0; count--) {
        tags[text(4)] = bytesAt(profile, number(4), number(4));
    }
    return tags;
}

const fixedNumbers = (tag, at, count) =>
    times(count, (index) => viewOf(tag).getInt32(at + index * 4) / 0x10000);

function formulaCurve(tag) {
    const kind = tag[9];
    const [gamma, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = fixedNumbers(
        tag,
        12,
        PARAMETER_COUNTS[kind],
    );
    const power = (value) => Math.max(0, a * value + b) ** gamma;
    if (kind < 3) return (value) => power(value) + c;
    return (value) => (value >= d ? power(value) + e : c * value + f);
}

function listedCurve(tag) {
    const view = viewOf(tag);
    const last = view.getUint32(8) - 1;
    const point = (index) => view.getUint16(12 + Math.min(index, last) * 2);
    if (last < 1) return (value) => value ** (last === 0 ? point(0) / 256 : 1);
    return (value) => {
        const index = Math.floor(value * last);
        const share = value * last - index;
        return (point(index) * (1 - share) + point(index + 1) * share) / 0xffff;
    };
}

const curveOf = (tag) => (hasText(tag, 'para') ? formulaCurve(tag) : listedCurve(tag));

/**
 * The color space of an ICC profile: `curves` from each channel's value to linear light, and a
 * `matrix` from there to linear sRGB. Null for a profile that works by lookup tables.
 */
export default function profileColorSpace(profile) {
    const { rTRC, gTRC, bTRC, rXYZ, gXYZ, bXYZ, kTRC, A2B0 } = tagsOf(profile);
    const leadsToLab = hasText(profile, 'Lab ', CONNECTION_AT);
    if (describes(profile, 'GRAY')) {
        const stated = curveOf(kTRC);
        const curve = leadsToLab ? (value) => lightOfLightness(stated(value)) : stated;
        return { curves: [curve, curve, curve], matrix: SAME_PRIMARIES };
    }
    if (A2B0 || leadsToLab) return null;
    const primaries = [rXYZ, gXYZ, bXYZ].map((tag) => fixedNumbers(tag, 8, 3));
    return {
        curves: [rTRC, gTRC, bTRC].map(curveOf),
        matrix: SRGB_OF_XYZ.map(([a, b, c]) => primaries.map(([x, y, z]) => a * x + b * y + c * z)),
    };
}
