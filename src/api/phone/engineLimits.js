export default {
    pixels: 110_000_000,
    draftPixels: 160_000,
    cacheBytes: 192 * 2 ** 20,
    jobsAtOnce: 1,
};
