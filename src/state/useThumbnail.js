import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useServices } from './ServicesContext.js';
import useFrame from './useFrame.js';

// Rows that scroll past and sliders on the move ask for nothing.
const SETTLE_MS = 250;

/** A small render of an item's result, `{ frame, error }`, which `isPaused` leaves as it is. */
export default function useThumbnail({ id, pipeline, source }, side, isPaused = false) {
    const { draftPixels } = useServices().limits;
    const request = useMemo(() => {
        const width = PixelRatio.getPixelSizeForLayoutSize(side);
        return source && { box: { width, height: width }, draftPixels, pipeline, canWait: true };
    }, [draftPixels, pipeline, source, side]);
    return useFrame(id, isPaused ? null : request, SETTLE_MS);
}
