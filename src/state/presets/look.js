import get from 'lodash/get.js';
import { pathsOf, STAGE_NAMES, withChanges } from '../../engine/pipeline.js';
import { SETTINGS } from '../../engine/settings.js';

// A look is `{ stages, pipeline }`: the part of a pipeline that can pass to another picture.
// A preset is a look with a name.

export const carriedPaths = (stages) =>
    pathsOf(stages).filter((path) => !SETTINGS[path].ofOnePicture);

export const LOOK_STAGES = STAGE_NAMES.filter((stage) => carriedPaths([stage]).length > 0);

/** The changes that give a picture this look. A setting that it leaves out takes its default. */
export const changesOf = ({ stages, pipeline }) =>
    Object.fromEntries(
        carriedPaths(stages).map((path) => [path, get(pipeline, path, SETTINGS[path].initial)]),
    );

export const lookOf = (pipeline, stages) => ({
    stages: LOOK_STAGES.filter((stage) => stages.includes(stage)),
    pipeline: withChanges({}, changesOf({ stages, pipeline })),
});

export const asksForSubject = (look) => changesOf(look)['bg.mode'] === 'subject';

// A product's own white label or highlight must not become a hole, nor dust widen its bounds.
const IN_PLACE_OF_SUBJECT = { 'bg.mode': 'auto', 'bg.keepEnclosed': true, 'bg.removeSpecks': true };

/** The look as a device without Subject mode can give it. */
export const withoutSubject = (look) =>
    asksForSubject(look)
        ? { ...look, pipeline: withChanges(look.pipeline, IN_PLACE_OF_SUBJECT) }
        : look;

const PICTURE_PATHS = Object.keys(SETTINGS).filter((path) => SETTINGS[path].type === 'picture');

/** Drops a picture that the panel no longer shows, so that no export shares it unnoticed. */
export function withoutUnusedPictures(pipeline) {
    const { backdrop, text } = pipeline;
    return withChanges(pipeline, {
        ...(backdrop.fill !== 'image' && { 'backdrop.imageUri': null }),
        ...(text.watermark.kind !== 'image' && { 'text.watermark.imageUri': null }),
    });
}

/** The look with `await convert(picture, path)` in place of its watermark and backdrop pictures. */
export async function mapPictures(look, convert) {
    const changes = {};
    for (const path of PICTURE_PATHS) {
        const picture = get(look.pipeline, path);
        if (picture) changes[path] = await convert(picture, path);
    }
    return { ...look, pipeline: withChanges(look.pipeline, changes) };
}
