import pick from 'lodash/pick.js';
import { chain, scaledSize, scaleToFit, scaleWithin, scaling } from '../geometry.js';
import KisscutError from '../KisscutError.js';
import { getTightCrop } from '../layout/visibleRect.js';
import { isInUse } from '../pipeline.js';
import { resample, withFacts } from '../render/artwork.js';
import layOutBands from '../text/layOutBands.js';
import { croppedToVisible, roomForStyle } from './stylize.js';

/** What is left of the frame for the artwork. */
async function boxFor({ frame, stylize, backdrop: { margin }, text }, job) {
    const style = roomForStyle(stylize);
    const [title, caption] = await layOutBands(text, frame.w, job);
    const width = frame.w - style.width - margin.l - margin.r;
    const height = frame.h - style.height - margin.t - margin.b - title.height - caption.height;
    if (width < 1 || height < 1) throw new KisscutError('frameTooSmall');
    const filled = (side) => Math.max(1, Math.floor((side * frame.fillPct) / 100));
    return { width: Math.min(width, filled(frame.w)), height: Math.min(height, filled(frame.h)) };
}

/** Scales the artwork for Fit to frame. The layout centers it, once all else has been added. */
export default {
    name: 'frame',

    inputs: (pipeline) => [
        pipeline.frame,
        isInUse(pipeline, 'stylize') && roomForStyle(pipeline.stylize),
        pipeline.backdrop.margin,
        ['title', 'caption'].map((band) => pick(pipeline.text[band], 'text', 'font', 'size')),
    ],

    async apply(whole, pipeline, job, draftPixels) {
        const box = await boxFor(pipeline, job);
        // Stylize looks the same with trim on or off, so clear edges cannot count as artwork.
        const artwork = isInUse(pipeline, 'stylize') ? await croppedToVisible(whole, job) : whole;
        const tightSize = scaledSize(getTightCrop(artwork, pipeline) ?? artwork, 1);
        const enlargement = scaleToFit(tightSize, box);
        const size = scaledSize(artwork, enlargement);
        if (enlargement === 1) return withFacts(artwork, { enlargement });

        const scale = scaleWithin(size, draftPixels);
        const stretch = scaling(size.width / artwork.width, size.height / artwork.height);
        return {
            ...withFacts(artwork, { enlargement }),
            ...size,
            scale,
            picture: await resample(artwork.picture, scaledSize(size, scale), job),
            placement: chain(artwork.placement, stretch),
        };
    },
};
