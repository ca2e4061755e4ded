import KisscutError from '../../KisscutError.js';

const [CLEAR, END, FIRST_FREE, TABLE_SIZE] = [256, 257, 258, 4096];

// A code stands for bytes that were written before, so the table only says where.
const starts = new Uint32Array(TABLE_SIZE);
const lengths = new Uint16Array(TABLE_SIZE);

/** Decodes until the table is cleared, and tells whether more may follow. */
function unpackOneTable(input, output, progress) {
    let { bit, written } = progress;
    let [size, free] = [9, FIRST_FREE];
    let code = END;
    while (written < output.length && bit + size <= input.length * 8) {
        const at = Math.floor(bit / 8);
        const window = (input[at] << 16) | (input[at + 1] << 8) | input[at + 2];
        code = (window >> (24 - (bit - at * 8) - size)) & ((1 << size) - 1);
        bit += size;
        if (code === CLEAR || code === END) break;
        if (code >= free) throw new KisscutError('open.damaged');

        const start = written;
        if (code < CLEAR) {
            output[written++] = code;
        } else {
            const end = Math.min(output.length, written + lengths[code]);
            for (let from = starts[code]; written < end;) output[written++] = output[from++];
        }
        if (free === TABLE_SIZE) continue;
        // These bytes and the one that will come after them.
        starts[free] = start;
        lengths[free++] = written - start + 1;
        if (free === 1 << size && size < 12) size++;
    }
    Object.assign(progress, { bit, written });
    return code === CLEAR;
}

/** Up to `length` bytes. utif2's own decoder can loop forever on a damaged strip. */
export default async function unpackLzw(input, { length }, job) {
    const output = new Uint8Array(length);
    const progress = { bit: 0, written: 0 };
    while (unpackOneTable(input, output, progress)) await job.breathe();
    return output.subarray(0, progress.written);
}
