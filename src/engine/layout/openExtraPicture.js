import openPicture from '../formats/openPicture.js';
import KisscutError, { isOpenFailure } from '../KisscutError.js';
import { artworkOf, shrunk } from '../render/artwork.js';

/** The 'backdrop' or the 'watermark' picture, as artwork. */
export default async function openExtraPicture(role, source, job, draftPixels) {
    const open = () =>
        job.remember(role, source, async () => artworkOf((await openPicture(source, job)).picture));
    try {
        return await job.remember(`${role} at ${draftPixels}`, source, async () =>
            shrunk(await open(), draftPixels, job),
        );
    } catch (error) {
        // The item's own file is sound, so it must not be marked failed.
        throw isOpenFailure(error) ? new KisscutError(`missingPicture.${role}`) : error;
    }
}
