/** `#RRGGBBAA` for what people type (`fff`, `#FFF`, `ffffff`), or null if it is no color. */
export function normalizeHex(typed) {
    const digits = typed.normalize('NFKC').trim().replace(/^#/, '').toUpperCase();
    if (!/^([\dA-F]{3,4}|[\dA-F]{6}|[\dA-F]{8})$/.test(digits)) return null;
    const full = digits.length <= 4 ? digits.replace(/./g, '$&$&') : digits;
    return `#${full.padEnd(8, 'F')}`;
}

export const hexToRgba = (hex) => [1, 3, 5, 7].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function rgbaToHex([red, green, blue, alpha = 255]) {
    const pairs = [red, green, blue, alpha].map((byte) => byte.toString(16).padStart(2, '0'));
    return `#${pairs.join('').toUpperCase()}`;
}

/** As people read it: without the alpha pair where the color is opaque. */
export const shortHex = (hex) => hex.replace(/^(#.{6})FF$/, '$1');
