// The alphabets of RFC 1951, 3.2.5. Lengths and distances are a symbol followed by extra bits.

export const END_OF_BLOCK = 256;
export const LITERAL_SYMBOL_COUNT = 286;
export const DISTANCE_SYMBOL_COUNT = 30;
export const MIN_MATCH_BYTES = 3;
export const MAX_MATCH_BYTES = 258;
export const MAX_CODE_LENGTH = 15;

export const countLengthExtraBits = (byteCount) =>
    byteCount === MAX_MATCH_BYTES ? 0 : Math.max(0, 29 - Math.clz32(byteCount - MIN_MATCH_BYTES));

export const countDistanceExtraBits = (distance) => Math.max(0, 30 - Math.clz32(distance - 1));

export function getLengthSymbol(byteCount) {
    if (byteCount === MAX_MATCH_BYTES) return LITERAL_SYMBOL_COUNT - 1;
    const extraBits = countLengthExtraBits(byteCount);
    return END_OF_BLOCK + 1 + 4 * extraBits + ((byteCount - MIN_MATCH_BYTES) >> extraBits);
}

export function getDistanceSymbol(distance) {
    const extraBits = countDistanceExtraBits(distance);
    return 2 * extraBits + ((distance - 1) >> extraBits);
}
