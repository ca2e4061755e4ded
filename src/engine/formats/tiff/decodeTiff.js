import times from 'lodash/times.js';
import { createBitmap, wordsOf } from '../../bitmap.js';
import changePixels from '../changePixels.js';
import convertLab from '../colors/convertLab.js';
import convertToSrgb from '../colors/convertToSrgb.js';
import unpremultiply from '../colors/unpremultiply.js';
import channelPlan from './channelPlan.js';
import createSampleReader from './createSampleReader.js';
import pageLayout from './pageLayout.js';
import tiffPages from './tiffPages.js';
import { PHOTOMETRIC } from './tiffTags.js';
import unpackBlock from './unpackBlock.js';

const OPAQUE_BLACK = 0xff << 24;

function copyChannel(values, first, step, levels, target, channel) {
    for (let from = first, at = channel; at < target.length; from += step, at += 4) {
        target[at] = levels[values[from]];
    }
}

function takeAlpha(pixels, cover) {
    for (let at = 3; at < pixels.length; at += 4) pixels[at] = cover[at];
}

/** Fills the bytes of each pixel for which `channels` has an entry, block by block. */
async function fillChannels({ data, width, height }, channels, layout, job) {
    const { blocks, blockWidth, blockHeight, samples, planes } = layout;
    const [across, perPlane] = [Math.ceil(width / blockWidth), blocks.length / planes];
    const samplesOf = createSampleReader(layout);
    const step = (samples / planes) | 0;

    for (const [index, stored] of blocks.entries()) {
        const [plane, place] = [Math.floor(index / perPlane), index % perPlane];
        const isHere = (channel) => Math.floor(channels[channel]?.sample / step) === plane;
        const wanted = times(4).filter(isHere);
        if (wanted.length === 0) continue;

        const [x, y] = [(place % across) * blockWidth, Math.floor(place / across) * blockHeight];
        const [columns, rows] = [
            Math.min(blockWidth, width - x),
            Math.min(blockHeight, height - y),
        ];
        const bytesOfRow = await unpackBlock(stored, rows, layout, job);
        await job.inBands({ width: blockWidth, height: rows }, (top, bottom) => {
            for (let row = top; row < bottom; row++) {
                const values = samplesOf(bytesOfRow(row));
                const start = ((y + row) * width + x) * 4;
                const target = data.subarray(start, start + columns * 4);
                for (const channel of wanted) {
                    const { sample, levels } = channels[channel];
                    copyChannel(values, sample % step, step, levels, target, channel);
                }
            }
        });
    }
}

/** The first page of a TIFF as an sRGB bitmap, not yet turned upright. */
export default async function decodeTiff(bytes, header, job) {
    const layout = pageLayout(bytes, tiffPages(bytes)[0]);
    const { colors, alpha } = channelPlan(layout);
    const bitmap = createBitmap(layout.width, layout.height);
    wordsOf(bitmap).fill(OPAQUE_BLACK);
    await fillChannels(bitmap, [...colors, alpha], layout, job);

    // Four inks leave no byte for alpha until they have become three colors.
    const isAlphaApart = header.isCmyk && alpha;
    const cover = isAlphaApart ? createBitmap(layout.width, layout.height) : bitmap;
    if (isAlphaApart) await fillChannels(cover, [null, null, null, alpha], layout, job);

    if (layout.isPremultiplied) await changePixels([bitmap, cover], unpremultiply, job);
    if (layout.photometric === PHOTOMETRIC.lab) await changePixels([bitmap], convertLab, job);
    else await convertToSrgb(bitmap, header, job);
    if (isAlphaApart) await changePixels([bitmap, cover], takeAlpha, job);
    return { ...bitmap, opaque: !alpha, needsTurning: true };
}
