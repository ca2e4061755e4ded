import createAllocator from '../../src/engine/createAllocator.js';
import createImageEngine from '../../src/engine/createImageEngine.js';
import createPacer from '../../src/engine/createPacer.js';
import { DEFAULT_PIPELINE, withChanges } from '../../src/engine/pipeline.js';
import nodeRaster from '../standIns/nodeRaster.js';
import { decodeWithSharp, pngOf } from './pictures.js';

const pause = () => new Promise(setImmediate);

export const NODE_LIMITS = {
    pixels: 16384 ** 2,
    draftPixels: 400_000,
    cacheBytes: 2 ** 28,
    heic: 'none',
};

/** All that a lone pixel function needs of a job. */
export const pacer = { ...createPacer(pause), ...createAllocator() };

/** The real engine under Node, where a source is the file's bytes. */
export const createNodeEngine = (device) =>
    createImageEngine({
        raster: nodeRaster,
        readBytes: async (source) => new Uint8Array(source),
        pause,
        limits: NODE_LIMITS,
        ...device,
    });

export const pipelineWith = (changes = {}) => withChanges(DEFAULT_PIPELINE, changes);

/** A request for a bitmap, or the bytes of a file, with changes such as `{ 'bg.mode': 'auto' }`. */
export async function requestFor(picture, changes) {
    const source = picture.data ? await pngOf(picture) : picture;
    return { id: 'item', source, pipeline: pipelineWith(changes) };
}

export async function runJob(name, picture, changes, extra) {
    return createNodeEngine().run(name, { ...(await requestFor(picture, changes)), ...extra });
}

/** The pixels of the PNG that these changes save. */
export async function savedWith(picture, changes, extra) {
    const output = { format: 'png' };
    const { bytes } = await runJob('exportPicture', picture, changes, { output, ...extra });
    return decodeWithSharp(bytes);
}

export const pixelsOfPreview = ({ uri }) =>
    decodeWithSharp(Buffer.from(uri.split(',')[1], 'base64'));
