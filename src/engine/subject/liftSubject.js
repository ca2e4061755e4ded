import { wordsOf } from '../bitmap.js';
import { openedToPicture } from '../cutout/readBorder.js';
import { chain, invert } from '../geometry.js';
import KisscutError from '../KisscutError.js';
import { findEdgeBand } from './edgeBand.js';
import edgeColors from './edgeColors.js';
import { decompressMask } from './maskCompression.js';
import smallPhoto from './smallPhoto.js';

// Below about this distance between the two sides' colors, detail is mostly noise.
const LEAST_CONTRAST = 30;

async function describeEdge(picture, mask, toMask, job) {
    const photo = await smallPhoto(picture, mask, job, toMask);
    const band = await findEdgeBand(mask, 1, job);
    return { data: photo.data, ...(await edgeColors(photo, mask, band, job)) };
}

/** Gives `cut(at, u, v)`, which cuts the pixel at byte `at`, given where on the mask it lies. */
function createEdgeCutter(data, mask, edge) {
    const { width } = mask;
    const subject = new Float32Array(3);
    const behind = new Float32Array(3);
    let a, b, c, d, across, down;

    const blend = (plane, stride, offset) =>
        (plane[a * stride + offset] * (1 - across) + plane[b * stride + offset] * across) *
            (1 - down) +
        (plane[c * stride + offset] * (1 - across) + plane[d * stride + offset] * across) * down;

    return function cut(at, u, v) {
        across = u % 1;
        down = v % 1;
        a = (v | 0) * width + (u | 0);
        b = across ? a + 1 : a;
        c = down ? a + width : a;
        d = c + b - a;

        // What the full-size pixel has beyond the small photo moves it toward one side.
        let detail = 0;
        let contrast = LEAST_CONTRAST ** 2;
        for (let channel = 0; channel < 3; channel++) {
            subject[channel] = blend(edge.subject, 4, channel);
            behind[channel] = blend(edge.behind, 4, channel);
            const gap = subject[channel] - behind[channel];
            detail += gap * (data[at + channel] - blend(edge.data, 4, channel));
            contrast += gap * gap;
        }
        const rough = blend(mask.data, 1, 0) / 255;
        const trust = Math.min(1, 8 * rough * (1 - rough));
        const alpha = Math.min(1, Math.max(0, rough + (trust * detail) / contrast));

        // The color that gives this pixel over the old background, as far as alpha can tell.
        const gain = alpha / (alpha * alpha + (1 - alpha) * (1 - alpha));
        data[at + 3] *= alpha;
        for (let channel = 0; channel < 3; channel++) {
            const mixed = alpha * subject[channel] + (1 - alpha) * behind[channel];
            const color = subject[channel] + gain * (data[at + channel] - mixed);
            data[at + channel] = data[at + 3] ? color : 0;
        }
    };
}

function cutRow(y, width, words, mask, [a, b, c, d, e, f], cutEdge) {
    const { data } = mask;
    const [lastU, lastV] = [mask.width - 1, mask.height - 1];
    const firstU = a / 2 + c * (y + 0.5) + e - 0.5;
    const firstV = b / 2 + d * (y + 0.5) + f - 0.5;
    for (let x = 0, at = y * width; x < width; x++, at++) {
        const u = Math.min(lastU, Math.max(0, firstU + a * x));
        const v = Math.min(lastV, Math.max(0, firstV + b * x));
        const cell = (v | 0) * mask.width + (u | 0);
        const right = u < lastU ? 1 : 0;
        const below = v < lastV ? cell + mask.width : cell;
        const sum = data[cell] + data[cell + right] + data[below] + data[below + right];
        if (sum === 0) words[at] = 0;
        else if (sum < 4 * 255) cutEdge(4 * at, u, v);
    }
}

/**
 * A copy of the artwork's picture, cut by the request's `subjectMask`, whose `matrix` maps the
 * opened picture onto it. Only the edge is computed: the inside keeps its bytes.
 */
export default async function liftSubject(artwork, job) {
    if (!job.request.subjectMask) throw new KisscutError('subject.unavailable');
    const mask = decompressMask(job.request.subjectMask);
    const { picture } = artwork;
    const toMask = chain(invert(openedToPicture(artwork)), mask.matrix);
    const inputs = [mask.id, toMask, picture.width, picture.height];
    const edge = await job.remember('subject edge', inputs, () =>
        describeEdge(picture, mask, toMask, job),
    );

    const bitmap = await job.copyOf(picture);
    const words = wordsOf(bitmap);
    const cutEdge = createEdgeCutter(bitmap.data, mask, edge);
    await job.inBands(bitmap, (top, bottom) => {
        for (let y = top; y < bottom; y++) cutRow(y, bitmap.width, words, mask, toMask, cutEdge);
    });
    return bitmap;
}
