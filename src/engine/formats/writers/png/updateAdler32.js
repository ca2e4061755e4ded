const MODULUS = 65521;
// The bytes of this many pixels sum to under 16 bits, so one number can hold two sums.
const CHUNK_PIXELS = 64;

function addPixels(checksum, pixels, start, end, channelCount) {
    const oddMask = channelCount === 4 ? 0xff00ff : 0xff;
    let evenSums = 0;
    let oddSums = 0;
    let sum = 0;
    let sumOfSums = 0;
    for (let index = start; index < end; index++) {
        evenSums = (evenSums + (pixels[index] & 0xff00ff)) | 0;
        oddSums = (oddSums + ((pixels[index] >> 8) & oddMask)) | 0;
        sum = Math.imul(evenSums + oddSums, 0x10001) >>> 16;
        sumOfSums = (sumOfSums + sum) | 0;
    }
    // Adler-32 adds the running sum after every byte, so channel n counts n times fewer.
    const excess = (oddSums & 0xffff) + 2 * (evenSums >> 16) + 3 * (oddSums >> 16);
    const { low, high } = checksum;
    checksum.high = (high + channelCount * ((end - start) * low + sumOfSums) - excess) % MODULUS;
    checksum.low = (low + sum) % MODULUS;
}

/** Adds the bytes of a band to `checksum`, which holds the two halves of an Adler-32. */
export default function updateAdler32(checksum, band) {
    const { pixels, width, rowCount, channelCount, filter } = band;
    for (let rowEnd = width; rowEnd <= width * rowCount; rowEnd += width) {
        checksum.low += filter;
        checksum.high += checksum.low;
        for (let start = rowEnd - width; start < rowEnd; start += CHUNK_PIXELS) {
            const end = Math.min(rowEnd, start + CHUNK_PIXELS);
            addPixels(checksum, pixels, start, end, channelCount);
        }
    }
}
