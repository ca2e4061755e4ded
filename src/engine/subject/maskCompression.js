import { deflateSync, inflateSync } from 'fflate';

// A subject mask is cached for every item of a batch and copied to a worker with every job.

export const compressMask = ({ data, ...fields }) => ({
    ...fields,
    compressed: deflateSync(data, { level: 1 }),
});

export const decompressMask = ({ compressed, ...fields }) => ({
    ...fields,
    data: inflateSync(compressed, { out: new Uint8Array(fields.width * fields.height) }),
});
