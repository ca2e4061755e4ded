const SIDE = 64;

/** A disc in the middle, half as wide and high as the picture. */
export const DISC_MASK = {
    width: SIDE,
    height: SIDE,
    data: Uint8Array.from({ length: SIDE * SIDE }, (_, at) => {
        const [x, y] = [at % SIDE, Math.floor(at / SIDE)].map((n) => n + 0.5 - SIDE / 2);
        return Math.hypot(x, y) < SIDE / 4 ? 255 : 0;
    }),
};

/** A Segmenter that finds the same mask in every picture. */
export default function fixedMaskSegmenter(mask = DISC_MASK) {
    return {
        takesModels: false,
        getStatus: async () => ({ isAvailable: true, model: null }),
        prepare: async () => ({}),
        segment: async () => mask,
        cancel() {},
    };
}
