import once from 'lodash/once.js';

export const lightOfSrgb = (value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

const srgbOfLight = (light) =>
    light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

/** Linear light is counted in this many steps: five to a level where sRGB is finest. */
export const FULL_LIGHT = 16383;

/** The sRGB level of each step of light. */
export const levelsOfLight = once(() =>
    new Uint8ClampedArray(FULL_LIGHT + 1).map((_, step) => 255 * srgbOfLight(step / FULL_LIGHT)),
);

/** From XYZ under D50, the white of ICC profiles and of Lab, to linear sRGB; row by row. */
export const SRGB_OF_XYZ = [
    [3.1338561, -1.6168667, -0.4906146],
    [-0.9787684, 1.9161415, 0.033454],
    [0.0719453, -0.2289914, 1.4052427],
];
