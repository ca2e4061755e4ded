import { seenCrop } from '../engine/transform/transformGeometry.js';
import { useCurrentItem } from './QueueContext.js';

/** The longer side of the frame or the cropped picture. No slider after Trim/Transform changes it. */
export default function useArtworkSide() {
    return useCurrentItem(({ file, pipeline: { frame, transform } }) => {
        const { width, height } = seenCrop(file, transform);
        return frame.on ? Math.max(frame.w, frame.h) : Math.max(width, height);
    });
}
