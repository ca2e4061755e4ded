import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { shownFrame, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { useTheme } from '../../styles/theme.js';
import PreviewFrames from './PreviewFrames.js';
import { fittedSize } from './viewport.js';

const MOST_POINTS_A_PIXEL = 32;
// Android's image view loads nothing at a size of 0, and the first frame has to load to be shown.
const LOADING_SIZE = { width: 1, height: 1 };

function ZoomablePicture({ id, viewer, zoomRef }) {
    const theme = useTheme();
    const changeWorkbench = useChangeWorkbench();
    const width = useWorkbench((state) => shownFrame(state)?.width);
    const height = useWorkbench((state) => shownFrame(state)?.height);
    const size = width ? fittedSize({ width, height }, viewer) : LOADING_SIZE;

    const reportZoom = useCallback(
        ({ scale, translateX, translateY }) => {
            'worklet';
            scheduleOnRN(changeWorkbench, { zoom: { scale, translateX, translateY } });
        },
        [changeWorkbench],
    );

    // The checkerboard lies still under the whole viewer. This mat moves with the picture and
    // hides the rest of it, so the squares keep their size at any zoom.
    const reach = Math.max(viewer.width, viewer.height);
    const mat = {
        position: 'absolute',
        inset: -reach,
        borderWidth: reach,
        borderColor: theme.mat,
        // Without this, iOS renders the border into a bitmap of its full size.
        overflow: 'hidden',
    };

    return (
        <ResumableZoom
            ref={zoomRef}
            extendGestures
            scaleMode="clamp"
            maxScale={width ? Math.max(2, (MOST_POINTS_A_PIXEL * width) / size.width) : 2}
            onUpdate={reportZoom}
        >
            <View style={size}>
                <PreviewFrames id={id} size={size} />
                <View style={mat} />
            </View>
        </ResumableZoom>
    );
}

// The parent renders on every edit, and ResumableZoom rebuilds its gestures on each render.
export default memo(ZoomablePicture);
