import { chain, invert } from '../geometry.js';
import blurPicture, { scaleForBlur } from '../layout/blurPicture.js';
import openExtraPicture from '../layout/openExtraPicture.js';
import paintOutSubject from '../layout/paintOutSubject.js';
import { gradientEnds } from '../layout/sizes.js';
import { isInUse } from '../pipeline.js';
import renderArtwork from '../render/renderArtwork.js';
import { fillLayer, mapLayer, pictureLayer } from '../render/scene.js';

async function coverLayer(scene, imageUri, blur, job, draftPixels) {
    const opened = await openExtraPicture('backdrop', imageUri, job, draftPixels);
    const zoom = Math.max(scene.width / opened.width, scene.height / opened.height);
    const [width, height] = [opened.width * zoom, opened.height * zoom];
    const sigma = (blur / zoom) * opened.scale;
    const picture = await job.remember('blurred backdrop', [imageUri, draftPixels, sigma], () =>
        sigma > 0 ? blurPicture(opened.picture, sigma, job) : opened.picture,
    );
    const [x, y] = [(scene.width - width) / 2, (scene.height - height) / 2];
    return pictureLayer(picture, { x, y, width, height });
}

/** `picture` stretched over `stencil` and given its alpha, so that clear corners stay clear. */
function clipToAlpha(picture, stencil, job) {
    const size = { width: stencil.width, height: stencil.height };
    const layers = [pictureLayer(stencil, size), { ...pictureLayer(picture, size), atop: true }];
    return job.raster.draw({ ...size, layers });
}

/** What was cut away, blurred and put back where it lay. */
async function ownBackgroundLayer(scene, pipeline, blur, job, draftPixels) {
    const photo = await renderArtwork(pipeline, job, { upTo: 'transform', draftPixels });
    const cutOut = await renderArtwork(pipeline, job, { upTo: 'bg', draftPixels });
    const matrix = chain(invert(photo.placement), scene.placement);
    const sigma = (blur / Math.max(matrix[0], matrix[3])) * photo.scale;
    // A draft is small already, and at one scale it serves the whole drag of the radius.
    const scale = draftPixels < Infinity ? 1 : scaleForBlur(sigma);
    const inputs = [
        pipeline.transform,
        pipeline.bg,
        job.request.subjectMask?.id,
        photo.scale,
        scale,
    ];
    const background = await job.remember('background', inputs, () =>
        paintOutSubject(photo.picture, cutOut.picture, scale, job),
    );
    if (!background) return null;
    const picture = await job.remember('blurred background', [inputs, sigma], async () => {
        const blurred = await blurPicture(
            background,
            (sigma * background.width) / photo.picture.width,
            job,
        );
        return photo.picture.opaque ? blurred : clipToAlpha(blurred, photo.picture, job);
    });
    return mapLayer(pictureLayer(picture, photo), matrix);
}

function layerFor(scene, pipeline, job, draftPixels) {
    const { fill, color, gradient, imageUri, blur } = pipeline.backdrop;
    const { c1, c2, angle } = gradient;
    // The radius is in pixels from before Resize, as the margin is.
    const zoom = isInUse(pipeline, 'resize') ? scene.facts.enlargement : 1;
    const radius = blur.on ? blur.radius * zoom : 0;
    if (fill === 'color') return fillLayer(scene, [color]);
    if (fill === 'gradient') return fillLayer(scene, [c1, c2], gradientEnds(scene, angle));
    if (fill === 'image')
        return imageUri && coverLayer(scene, imageUri, radius, job.getSharedJob(), draftPixels);
    const hasOwn = blur.on && isInUse(pipeline, 'bg') && !scene.facts.alreadyCutOut;
    return hasOwn && ownBackgroundLayer(scene, pipeline, radius, job, draftPixels);
}

export default async function backdrop(scene, pipeline, job, draftPixels) {
    const layer = await layerFor(scene, pipeline, job, draftPixels);
    return layer ? { ...scene, layers: [layer, ...scene.layers] } : scene;
}
