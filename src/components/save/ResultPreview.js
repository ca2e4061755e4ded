import { useState } from 'react';
import { View } from 'react-native';
import { scaledSize, scaleToFit } from '../../engine/geometry.js';
import useResultFrame from '../../state/saving/useResultFrame.js';
import { BRAND, layout, themedStyles } from '../../styles/theme.js';
import Checkerboard from '../Checkerboard.js';
import FrameImage from '../editor/FrameImage.js';

function FittedResult({ item, area, isFlattened }) {
    const frame = useResultFrame(item, area);
    if (!frame) return null;
    const size = scaledSize(frame, scaleToFit(frame, area));
    return (
        <View style={[size, isFlattened && { backgroundColor: BRAND.white }]}>
            {!isFlattened && <Checkerboard {...size} />}
            <FrameImage uri={frame.uri} style={layout.veil} />
        </View>
    );
}

/** The result as large as it fits, on white if it `isFlattened`, below `children`. */
export default function ResultPreview({ item, isFlattened, children }) {
    const styles = useStyles();
    const [area, setArea] = useState(null);
    return (
        <View style={[layout.fill, styles.mat]}>
            {children}
            <View
                aria-hidden
                onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
                style={[layout.fill, layout.center]}
            >
                {area?.height > 0 && (
                    <FittedResult item={item} area={area} isFlattened={isFlattened} />
                )}
            </View>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    mat: { gap: 8, padding: 24, paddingTop: 20, backgroundColor: theme.mat },
}));
