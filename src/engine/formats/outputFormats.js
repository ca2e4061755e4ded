export const keepsTransparency = (format) => format !== 'jpeg';

/** `limits.heic` says how a device writes HEIC: 'adjustable', at one 'fixed' quality, or 'none'. */
export const canWrite = (format, limits) =>
    ['png', 'jpeg', 'tiff', 'webp'].includes(format) ||
    (format === 'heic' && limits.heic !== 'none');

export const hasQuality = (format, limits) =>
    ['jpeg', 'webp'].includes(format) || (format === 'heic' && limits.heic === 'adjustable');

// The stricter of the two meanings, so that a file is under a site's limit in both.
export const KILOBYTE = 1000;
