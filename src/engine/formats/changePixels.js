/** Calls `change` with the bytes of the same few rows of each bitmap, from top to bottom. */
export default function changePixels(bitmaps, change, job) {
    const rowLength = bitmaps[0].width * 4;
    return job.inBands(bitmaps[0], (top, bottom) =>
        change(...bitmaps.map(({ data }) => data.subarray(top * rowLength, bottom * rowLength))),
    );
}
