import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import useFrame from '../useFrame.js';
import { newestFrame, useWorkbench } from '../WorkbenchContext.js';

/** A preview of the open item's result: the Editor's, unless a tool shows another view there. */
export default function useResultFrame(itemId, { width, height }) {
    const editorFrame = useWorkbench(newestFrame);
    const isReusable = editorFrame?.view === 'result';
    const request = useMemo(
        () => ({
            box: {
                width: PixelRatio.getPixelSizeForLayoutSize(width),
                height: PixelRatio.getPixelSizeForLayoutSize(height),
            },
        }),
        [width, height],
    );
    const { frame } = useFrame(itemId, isReusable ? null : request);
    return isReusable ? editorFrame : frame;
}
