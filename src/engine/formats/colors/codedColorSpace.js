import { lightOfSrgb } from './srgb.js';

export const ADOBE_RGB = { primaries: 'adobe', transfer: 'adobe' };

export const SAME_PRIMARIES = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
];

// The numbers are those of ITU-T H.273.
const [BT_2020, DISPLAY_P3] = [9, 12];
const [GAMMA_22, GAMMA_28, LINEAR, PERCEPTUAL_QUANTIZER, HYBRID_LOG_GAMMA] = [4, 5, 8, 16, 18];

const MATRICES = {
    [BT_2020]: [
        [1.66049, -0.58764, -0.07285],
        [-0.12455, 1.1329, -0.00835],
        [-0.01815, -0.10058, 1.11873],
    ],
    [DISPLAY_P3]: [
        [1.22494, -0.22494, 0],
        [-0.04206, 1.04206, 0],
        [-0.01964, -0.07864, 1.09828],
    ],
    adobe: [
        [1.39836, -0.39836, 0],
        [0, 1, 0],
        [0, -0.04293, 1.04293],
    ],
};

const GAMMAS = { [GAMMA_22]: 2.2, [GAMMA_28]: 2.8, [LINEAR]: 1, adobe: 563 / 256 };

export const isHdr = ({ transfer }) =>
    transfer === PERCEPTUAL_QUANTIZER || transfer === HYBRID_LOG_GAMMA;

/** The color space that a file names by numbers. Viewers show those of ordinary video as sRGB. */
export default function codedColorSpace({ primaries, transfer }) {
    const gamma = GAMMAS[transfer];
    const curve = gamma ? (value) => value ** gamma : lightOfSrgb;
    return { curves: [curve, curve, curve], matrix: MATRICES[primaries] ?? SAME_PRIMARIES };
}
