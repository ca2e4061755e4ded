import { useMemo } from 'react';
import { withChanges } from '../../engine/pipeline.js';
import useLooks from '../../state/presets/useLooks.js';
import Thumbnail from '../Thumbnail.js';

/** An item as it would be with a preset applied. */
export default function PresetPreview({ preset, item, side }) {
    const { changesHere } = useLooks();
    const pipeline = useMemo(
        () => withChanges(item.pipeline, changesHere(preset)),
        [item.pipeline, changesHere, preset],
    );
    return <Thumbnail item={{ ...item, pipeline }} side={side} />;
}
