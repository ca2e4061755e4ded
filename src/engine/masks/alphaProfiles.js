import { wordsOf } from '../bitmap.js';

/**
 * For the left, top, right and bottom side of `rect`, returns `getMaxAlpha(depth)`: the highest
 * alpha in the row or column that lies `depth` pixels inside that side, or 0 outside `rect`.
 */
export function createAlphaProfiles(bitmap, { x, y, width, height }) {
    const words = wordsOf(bitmap);
    const columns = { stride: 1, count: width };
    const rows = { stride: bitmap.width, count: height };

    const createProfile = (across, along, isReversed) => (depth) => {
        if (depth < 0 || depth >= across.count) return 0;
        const line = isReversed ? across.count - 1 - depth : depth;
        const start = y * bitmap.width + x + line * across.stride;
        const end = start + along.stride * along.count;
        let maxAlpha = 0;
        for (let index = start; index < end; index += along.stride) {
            if (words[index] >>> 24 > maxAlpha) maxAlpha = words[index] >>> 24;
        }
        return maxAlpha;
    };

    return [false, true].flatMap((isReversed) => [
        createProfile(columns, rows, isReversed),
        createProfile(rows, columns, isReversed),
    ]);
}

/** The fraction of a pixel by which a sharp edge lies inside the side that `getMaxAlpha` profiles. */
export function measureEdgeInset(getMaxAlpha) {
    const outerAlpha = getMaxAlpha(0);
    return 1 - outerAlpha / Math.max(1, outerAlpha, getMaxAlpha(1));
}
