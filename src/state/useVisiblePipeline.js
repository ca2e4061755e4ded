import { useRef } from 'react';
import { STAGE_NAMES } from '../engine/pipeline.js';

const VISIBLE_STAGES = STAGE_NAMES.filter((stage) => !['output', 'vectorize'].includes(stage));

/** The same pipeline for as long as its changes would not show in the picture. */
export default function useVisiblePipeline(pipeline) {
    const kept = useRef(pipeline);
    if (VISIBLE_STAGES.some((stage) => pipeline[stage] !== kept.current[stage]))
        kept.current = pipeline;
    return kept.current;
}
