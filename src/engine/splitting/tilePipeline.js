import mapKeys from 'lodash/mapKeys.js';
import { chain, translation } from '../geometry.js';
import { resetOf, withChanges } from '../pipeline.js';
import { seenCrop, storedCrop } from '../transform/transformGeometry.js';

/** The pipeline that shows one of the tiles `found` on a sheet, whose file has this `size`. */
export default function tilePipeline(pipeline, size, found, { neighbors, ...rect }) {
    const sheet = seenCrop(size, pipeline.transform);
    const seen = { ...rect, x: sheet.x + rect.x, y: sheet.y + rect.y };
    const placement = chain(found.placement, translation(-rect.x, -rect.y));
    const tile = {
        ...mapKeys(pipeline.transform, (value, key) => `transform.${key}`),
        'transform.crop': storedCrop(size, pipeline.transform, seen),
        'bg.detectedColor': found.color,
        'split.piece': neighbors ? { neighbors, placement, color: found.color } : null,
    };
    return withChanges(pipeline, { ...resetOf(['split']), ...tile, 'split.tile': tile });
}
