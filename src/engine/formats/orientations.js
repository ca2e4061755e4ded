import isEqual from 'lodash/isEqual.js';

// By EXIF orientation: quarter turns clockwise, and then a flip, set the stored picture upright.
export const TURNS = {
    1: { rot90: 0, flipH: false },
    2: { rot90: 0, flipH: true },
    3: { rot90: 2, flipH: false },
    4: { rot90: 2, flipH: true },
    5: { rot90: 1, flipH: true },
    6: { rot90: 1, flipH: false },
    7: { rot90: 3, flipH: true },
    8: { rot90: 3, flipH: false },
};

export const orientationOf = (turn) =>
    Number(Object.keys(TURNS).find((orientation) => isEqual(TURNS[orientation], turn)));

export const uprightSize = ({ width, height, orientation }) =>
    TURNS[orientation].rot90 % 2 ? { width: height, height: width } : { width, height };
