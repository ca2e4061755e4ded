import { sizeAfterResize } from '../engine/layout/sizes.js';
import { useCurrentItem, usePipeline } from './QueueContext.js';
import { newestFrame, useWorkbench } from './WorkbenchContext.js';

const reported = (workbench) =>
    workbench.previewError?.details?.sizeBeforeResize ??
    newestFrame(workbench)?.facts.sizeBeforeResize;

/** The `size` that enters 'resize' or 'canvas'. It `isEstimate` until the full-size pass is done. */
export default function useEnteringSize(stage) {
    const file = useCurrentItem((item) => item.file);
    const resize = usePipeline('resize');
    const width = useWorkbench((workbench) => (reported(workbench) ?? file).width);
    const height = useWorkbench((workbench) => (reported(workbench) ?? file).height);
    const isEstimate = useWorkbench(
        (workbench) =>
            !workbench.previewError && !(reported(workbench) && newestFrame(workbench).exact),
    );
    const isResized = stage === 'canvas' && resize.on;
    return {
        size: isResized ? sizeAfterResize({ width, height }, resize) : { width, height },
        isEstimate,
    };
}
