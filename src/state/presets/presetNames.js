import toArray from 'lodash/toArray.js';

export const LONGEST_NAME = 40;

export const tidyName = (typed) =>
    typed
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();

export const shortenName = (name, maxLength = LONGEST_NAME) =>
    toArray(name).slice(0, maxLength).join('').trimEnd();

export function hasNameLength(typed) {
    const { length } = toArray(tidyName(typed));
    return length >= 1 && length <= LONGEST_NAME;
}

export function isNameFree(typed, presets) {
    const wanted = tidyName(typed).toLowerCase();
    return !presets.some(({ name }) => name.toLowerCase() === wanted);
}

/** The name, or the first of "Sticker 2", "Sticker 3"… that none of these presets has. */
export function freePresetName(name, presets) {
    let free = name;
    for (let number = 2; !isNameFree(free, presets); number++) {
        const suffix = ` ${number}`;
        free = shortenName(name, LONGEST_NAME - suffix.length) + suffix;
    }
    return free;
}
