import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapPoint, scaledSize } from '../../engine/geometry.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import useFrame from '../../state/useFrame.js';
import { BRAND, LIFT } from '../../styles/theme.js';
import Checkerboard from '../Checkerboard.js';
import FrameImage from './FrameImage.js';
import useSharedValueState from './useSharedValueState.js';

const SIDE = 128;
const POINTS_A_PIXEL = 8;
const GAP = 28;
// A patch around the point is fetched, so that small moves need no new one.
const PATCH_STEP = 32;
const PATCH_SIDE = PATCH_STEP * 3;

const patchStart = (at) => Math.round(at / PATCH_STEP) * PATCH_STEP - PATCH_SIDE / 2;

/** The style that enlarges the whole preview around `point`, to stand in while a patch renders. */
const magnifyFrame = ({ width, height }, point) => ({
    position: 'absolute',
    width: SIDE,
    height: SIDE,
    transformOrigin: 'top left',
    transform: [
        { translateX: SIDE / 2 - point.x * POINTS_A_PIXEL },
        { translateY: SIDE / 2 - point.y * POINTS_A_PIXEL },
        { scaleX: (width * POINTS_A_PIXEL) / SIDE },
        { scaleY: (height * POINTS_A_PIXEL) / SIDE },
    ],
});

function Lens({ frame, viewer, toViewer, point }) {
    const id = useCurrentItem((item) => item.id);
    const [patchX, patchY] = [patchStart(point.x), patchStart(point.y)];
    const request = useMemo(() => {
        const region = { x: patchX, y: patchY, width: PATCH_SIDE, height: PATCH_SIDE };
        return { view: frame.view, region, box: scaledSize(region, POINTS_A_PIXEL) };
    }, [frame.view, patchX, patchY]);
    const { frame: patch, request: patchRequest } = useFrame(id, request);
    const isPatchCurrent = patchRequest === request;

    const { x, y } = mapPoint(toViewer, point);
    const left = x + GAP + SIDE < viewer.width ? x + GAP : x - GAP - SIDE;
    const top = y - GAP - SIDE > 0 ? y - GAP - SIDE : y + GAP;
    return (
        <View aria-hidden testID="loupe" style={[styles.loupe, { left, top }]}>
            <Checkerboard />
            <FrameImage
                uri={frame.uri}
                isVisible={!isPatchCurrent}
                style={magnifyFrame(frame, point)}
            />
            {patch && (
                <FrameImage
                    uri={patch.uri}
                    style={{
                        position: 'absolute',
                        left: SIDE / 2 + (patch.region.x - point.x) * POINTS_A_PIXEL,
                        top: SIDE / 2 + (patch.region.y - point.y) * POINTS_A_PIXEL,
                        width: patch.region.width * POINTS_A_PIXEL,
                        height: patch.region.height * POINTS_A_PIXEL,
                    }}
                />
            )}
            <View style={[styles.hair, { top: SIDE / 2, width: SIDE, height: 1 }]} />
            <View style={[styles.hair, { left: SIDE / 2, width: 1, height: SIDE }]} />
        </View>
    );
}

/** The true pixels around a point of the frame, beside it. `point` is a shared value that may be null. */
export default function Loupe({ point, ...overlay }) {
    const currentPoint = useSharedValueState(point);
    return currentPoint && <Lens {...overlay} point={currentPoint} />;
}

const styles = StyleSheet.create({
    loupe: {
        position: 'absolute',
        width: SIDE,
        height: SIDE,
        overflow: 'hidden',
        borderRadius: SIDE / 2,
        boxShadow: `0 0 0 3px ${BRAND.white}, ${LIFT}`,
        pointerEvents: 'none',
    },
    hair: { position: 'absolute', backgroundColor: BRAND.raspberry },
});
