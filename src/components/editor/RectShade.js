import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { layout } from '../../styles/theme.js';
import AnimatedPath from './AnimatedPath.js';

function toPathData({ x, y, width, height }) {
    'worklet';
    return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Dims `outerRect` around `innerRect`, which is a shared value. Both are in points of the viewer. */
export default function RectShade({ viewer, outerRect, innerRect }) {
    const outline = useDerivedValue(() => toPathData(innerRect.get()));
    const shade = useDerivedValue(() => toPathData(outerRect) + outline.get());
    return (
        <View aria-hidden style={layout.veil}>
            <Svg {...viewer}>
                <AnimatedPath data={shade} fillRule="evenodd" fillOpacity={0.55} />
                <AnimatedPath data={outline} fill="none" stroke="white" strokeWidth={1.5} />
            </Svg>
        </View>
    );
}
