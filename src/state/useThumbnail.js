import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useServices } from './ServicesContext.js';
import useFrame from './useFrame.js';
import useVisiblePipeline from './useVisiblePipeline.js';

// Rows that scroll past and sliders on the move ask for nothing.
const SETTLE_MS = 250;

/** A small render of an item's result, `{ frame, error }`, which `isPaused` leaves as it is. */
export default function useThumbnail(item, side, isPaused = false) {
    const { id, source } = item;
    const pipeline = useVisiblePipeline(item.pipeline);
    const { draftPixels } = useServices().limits;
    const request = useMemo(() => {
        const width = PixelRatio.getPixelSizeForLayoutSize(side);
        return source && { box: { width, height: width }, draftPixels, pipeline, canWait: true };
    }, [draftPixels, pipeline, source, side]);
    return useFrame(id, isPaused ? null : request, SETTLE_MS);
}
