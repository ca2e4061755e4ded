import get from 'lodash/get.js';
import { useRef } from 'react';
import { STAGE_NAMES } from '../engine/pipeline.js';

const VISIBLE_PATHS = [
    ...STAGE_NAMES.filter((stage) => !['output', 'vectorize'].includes(stage)),
    // These size the page around a cut line.
    'vectorize.cutLine',
    'output.dpi',
];

/** The same pipeline for as long as its changes would not show in the picture. */
export default function useVisiblePipeline(pipeline) {
    const kept = useRef(pipeline);
    if (VISIBLE_PATHS.some((path) => get(pipeline, path) !== get(kept.current, path)))
        kept.current = pipeline;
    return kept.current;
}
