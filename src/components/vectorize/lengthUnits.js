import round from 'lodash/round.js';
import { MM_AN_INCH } from '../../engine/cutLine/stickerLayout.js';

export const LENGTH_UNITS = {
    mm: { millimeters: 1, digits: 1 },
    in: { millimeters: MM_AN_INCH, digits: 2 },
};

export function inUnit(lengthMm, unit, rounding = round) {
    const { millimeters, digits } = LENGTH_UNITS[unit];
    return rounding(lengthMm / millimeters, digits);
}
