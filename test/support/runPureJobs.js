import { fromByteArray, toByteArray } from 'base64-js';
import createImageEngine from '../../src/engine/createImageEngine.js';
import { DEFAULT_PIPELINE, withChanges } from '../../src/engine/pipeline.js';
import limits from '../../src/api/phone/engineLimits.js';
import plainRaster from '../standIns/plainRaster.js';

/** Runs `[job, changes, request]` entries on a TIFF, which the engine reads itself. Bytes are base64. */
export default async function runPureJobs({ tiff, jobs }) {
    const readBytes = async () => toByteArray(tiff);
    const engine = createImageEngine({
        raster: plainRaster(),
        readBytes,
        async pause() {},
        limits,
    });
    const results = [];
    for (const [name, changes, request] of jobs) {
        const pipeline = withChanges(DEFAULT_PIPELINE, changes);
        const result = await engine.run(name, { id: 'item', pipeline, ...request });
        results.push(result.bytes ? fromByteArray(result.bytes) : JSON.stringify(result));
    }
    return results;
}
