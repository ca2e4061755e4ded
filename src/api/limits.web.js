import { MAX_SIDE } from '../engine/settings.js';

const MEGABYTE = 2 ** 20;
// Only Chromium reports the memory, and it limits a page to 16 GB.
const DEVICE_GIGABYTES = Math.min(16, navigator.deviceMemory ?? 8);

export default {
    /** The largest picture that opens. */
    pixels: MAX_SIDE ** 2,
    /** The size at which the preview follows a moving finger. */
    draftPixels: 400_000,
    cacheBytes: 640 * MEGABYTE,
    /** What the jobs that run side by side may need together: a quarter of the memory. */
    workingBytes: DEVICE_GIGABYTES * 256 * MEGABYTE,
    /** How HEIC is written: 'adjustable', at one 'fixed' quality, or 'none'. */
    heic: 'fixed',
    jobsAtOnce: Math.max(2, navigator.hardwareConcurrency),
};
