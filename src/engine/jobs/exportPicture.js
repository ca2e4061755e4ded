import { metadataOfNewFile, metadataOfOriginal } from '../formats/metadata/metadataRules.js';
import openPicture from '../formats/openPicture.js';
import { keepsTransparency } from '../formats/outputFormats.js';
import encodeFile from '../formats/writers/encodeFile.js';
import KisscutError from '../KisscutError.js';
import paint from '../render/paint.js';
import renderScene from '../render/renderScene.js';
import { hasTransparency, onWhite } from '../render/transparency.js';
import exportSvg from './exportSvg.js';

const PAINTED_SHARE = 0.75;

/** Opens the new bytes as any file is opened, since they will be the user's only copy. */
async function checkReplacement(bytes, { format, width, height }, job) {
    const opened = await openPicture(bytes, { ...job, readBytes: () => bytes }).catch(() => null);
    await job.breathe();
    const { file, picture } = opened ?? {};
    if (file?.format !== format || picture.width !== width || picture.height !== height) {
        throw new KisscutError('save.encoderFailed');
    }
}

/**
 * The finished file of an item, for an `output` of `{ format, quality, maxKb, dpi }`, as a new file
 * or to go `overOriginal`. In the result, `flattened` tells that transparency became white.
 */
export default async function exportPicture({ source, pipeline, output, overOriginal }, job) {
    if (output.format === 'svg') return exportSvg({ pipeline, output }, job);
    const scene = await renderScene(pipeline, job);
    const { width, height, facts } = scene;
    if (facts.keptShare === 0) throw new KisscutError('save.empty');
    // `inspect` reads only the start of a JPEG, so it misses media appended to the end.
    if (overOriginal && facts.file.hasExtraMaps) throw new KisscutError('save.extraData');

    job.retainOnly(...scene.layers.flatMap((layer) => layer.picture ?? []));
    const flattened = !keepsTransparency(output.format) && (await hasTransparency(scene, job));
    const picture = await paint(flattened ? onWhite(scene) : scene, job);
    job.retainOnly(picture);
    const report = (fraction) => job.report(PAINTED_SHARE + (1 - PAINTED_SHARE) * fraction);
    report(0);

    const print = { width, height, dpi: output.dpi ?? facts.file.dpi };
    const metadata = overOriginal
        ? metadataOfOriginal(await job.readBytes(source), facts.file, print)
        : metadataOfNewFile(facts.file, print);
    const file = await encodeFile(picture, output, metadata, { ...job, report });
    if (overOriginal) await checkReplacement(file.bytes, { ...output, width, height }, job);
    return { ...file, width, height, facts, flattened };
}

// Only the file outlives this job, so a batch can reuse its pixel buffers.
exportPicture.canUsePool = true;
