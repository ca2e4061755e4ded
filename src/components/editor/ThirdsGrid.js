import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { layout } from '../../styles/theme.js';
import AnimatedPath from './AnimatedPath.js';

/**
 * Lines at the thirds of `rect`, a shared value in points of the viewer. They are light on dark, so
 * that any picture shows them.
 */
export default function ThirdsGrid({ rect, viewer }) {
    const lines = useDerivedValue(() => {
        const { x, y, width, height } = rect.get();
        return [1 / 3, 2 / 3]
            .map(
                (third) =>
                    `M${x + width * third} ${y}v${height}M${x} ${y + height * third}h${width}`,
            )
            .join('');
    });
    return (
        <View aria-hidden testID="thirds-grid" style={layout.veil}>
            <Svg {...viewer}>
                <AnimatedPath data={lines} stroke="black" strokeOpacity={0.35} strokeWidth={2} />
                <AnimatedPath data={lines} stroke="white" strokeOpacity={0.8} />
            </Svg>
        </View>
    );
}
