import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useQueue } from '../QueueContext.js';
import useFrame from '../useFrame.js';
import useVisiblePipeline from '../useVisiblePipeline.js';
import { newestFrame, useWorkbench } from '../WorkbenchContext.js';

/** A preview of an item's result: the Editor's, unless that shows another item or a tool's view. */
export default function useResultFrame(item, { width, height }) {
    const editorFrame = useWorkbench(newestFrame);
    const isOpen = useQueue(({ currentId }) => currentId === item.id);
    const isReusable = isOpen && editorFrame?.view === 'result';
    const pipeline = useVisiblePipeline(item.pipeline);
    const request = useMemo(
        () => ({
            pipeline,
            box: {
                width: PixelRatio.getPixelSizeForLayoutSize(width),
                height: PixelRatio.getPixelSizeForLayoutSize(height),
            },
        }),
        [pipeline, width, height],
    );
    const { frame } = useFrame(item.id, isReusable ? null : request);
    return isReusable ? editorFrame : frame;
}
