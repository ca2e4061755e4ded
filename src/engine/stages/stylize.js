import { cropBitmap } from '../bitmap.js';
import { hexToRgba } from '../color.js';
import { chain, invert, mapRect, rectOf, unionRects } from '../geometry.js';
import {
    getVisibleRect,
    mapToFullSize,
    measureVisibleRect,
    attachVisibleRect,
} from '../layout/visibleRect.js';
import blurMask from '../masks/blurMask.js';
import { alphaMask } from '../masks/byteMask.js';
import { findHoles } from '../masks/findPieces.js';
import { runsOfMask } from '../masks/findRuns.js';
import growMask from '../masks/growMask.js';
import { boundsOfRuns, fillRuns } from '../masks/runs.js';
import visibleBounds from '../masks/visibleBounds.js';
import { cropped, reframed } from '../render/artwork.js';
import estimateStyledRect from '../stylize/estimateStyledRect.js';
import paintUnder from '../stylize/paintUnder.js';
import roundCorners from '../stylize/roundCorners.js';
import sharpenMask, { MIN_SEARCH_RADIUS } from '../stylize/sharpenMask.js';

/** The most that outline and shadow add to the artwork's width and height. */
export function roomForStyle({ outline, shadow }) {
    const along = (offset) =>
        (outline.on ? 2 * outline.width : 0) +
        (shadow.on ? shadow.blur + Math.max(shadow.blur, Math.abs(offset)) : 0);
    return { width: along(shadow.dx), height: along(shadow.dy) };
}

export async function croppedToVisible(artwork, job) {
    if (artwork.picture.opaque) return artwork;
    const bounds = await visibleBounds(await job.pixelsOf(artwork.picture), job);
    return bounds ? cropped(artwork, bounds, job) : artwork;
}

async function withRoundCorners(artwork, percent, job) {
    const picture = await job.copyOf(artwork.picture);
    const tight = await croppedToVisible({ ...artwork, picture }, job);
    const { width, height } = tight.picture;
    await roundCorners(tight.picture, (Math.min(width, height) * percent) / 100, job);
    return tight;
}

async function outlineOf(cover, { width, color, fillHoles }, scale, job) {
    const distance = width * scale;
    const mask = await growMask(await sharpenMask(cover, distance, job), distance, job, 1);
    if (fillHoles) {
        const holes = await findHoles(await runsOfMask(mask, 255, job), job);
        await fillRuns(holes, mask.data, 255, job);
    }
    return { mask, cover, dx: 0, dy: 0, rgba: hexToRgba(color) };
}

function getShadowRgba({ color, opacity }) {
    const [red, green, blue, alpha] = hexToRgba(color);
    return [red, green, blue, (alpha * opacity) / 100];
}

async function shadowOf(cover, shadow, scale, job) {
    const { blur, dx, dy } = shadow;
    return {
        // The weights reach zero one pixel past the blur, and it is that span which scales.
        mask: await blurMask(cover, Math.max(0, (blur + 1) * scale - 1), job),
        cover,
        dx: Math.round(dx * scale),
        dy: Math.round(dy * scale),
        rgba: getShadowRgba(shadow),
    };
}

/** The rectangle around all that these coats make visible, or null. */
async function boundsOfCoats(coats, job) {
    const rects = [];
    for (const { mask, dx = 0, dy = 0, rgba } of coats) {
        const faintest = 127.5 / (rgba?.[3] ?? 255);
        const bounds = boundsOfRuns(await runsOfMask(mask, faintest, job));
        if (bounds) rects.push({ ...bounds, x: bounds.x + dx, y: bounds.y + dy });
    }
    return rects.length > 0 ? rects.reduce(unionRects) : null;
}

async function withCoats(artwork, { outline, shadow }, job) {
    const { scale } = artwork;
    const shadowReach = shadow.blur + Math.max(Math.abs(shadow.dx), Math.abs(shadow.dy));
    const reach = (outline.on ? outline.width : 0) + (shadow.on ? shadowReach : 0);
    const padding = Math.ceil(reach * scale) + MIN_SEARCH_RADIUS;
    const bitmap = await job.pixelsOf(artwork.picture);
    const shape = await alphaMask(bitmap, padding, job);

    const coats = [];
    if (outline.on) coats.push(await outlineOf(shape, outline, scale, job));
    if (shadow.on) coats.push(await shadowOf(coats[0]?.mask ?? shape, shadow, scale, job));
    const bounds = await boundsOfCoats([{ mask: shape }, ...coats], job);
    if (!bounds) return artwork;

    const rect = { ...bounds, x: bounds.x - padding, y: bounds.y - padding };
    const picture = await cropBitmap(bitmap, rect, job);
    for (const coat of coats) await paintUnder(picture, bounds, coat, job);
    return reframed(artwork, picture, rect);
}

async function applyStyle(artwork, stylize, job) {
    const { corners, outline, shadow } = stylize;
    const shaped = corners.on ? await withRoundCorners(artwork, corners.radius, job) : artwork;
    return outline.on || shadow.on
        ? withCoats(shaped, stylize, job)
        : croppedToVisible(shaped, job);
}

/** Styles a draft, and estimates the bounds that the full-size pass will crop to. */
async function applyStyleToDraft(input, stylize, job) {
    const withBitmap = { ...input, picture: await job.pixelsOf(input.picture) };
    const bounds = await visibleBounds(withBitmap.picture, job);
    if (!bounds) return input;
    const artwork = getVisibleRect(input) ? withBitmap : await measureVisibleRect(withBitmap, job);
    const styled = await applyStyle(artwork, stylize, job);

    const toStyled = chain(invert(artwork.placement), styled.placement);
    const unstyled = {
        visibleRect: getVisibleRect(styled),
        draftRect: mapRect(toStyled, mapToFullSize(artwork, bounds)),
    };
    const { outline, shadow } = stylize;
    const shadowAlpha = shadow.on ? getShadowRgba(shadow)[3] : 0;
    const style = {
        outlineWidth: outline.on ? outline.width : 0,
        shadow: shadowAlpha >= 1 ? { ...shadow, alpha: shadowAlpha } : null,
    };
    return attachVisibleRect(styled, estimateStyledRect(styled, unstyled, style));
}

export default {
    name: 'stylize',

    async apply(artwork, { stylize }, job) {
        if (artwork.scale < 1) return applyStyleToDraft(artwork, stylize, job);
        const styled = await applyStyle(artwork, stylize, job);
        return attachVisibleRect(styled, rectOf(styled));
    },
};
