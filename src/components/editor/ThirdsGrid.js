import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '../../styles/theme.js';

/** Lines at the thirds of a rectangle of the viewer, light on dark so that any picture shows them. */
export default function ThirdsGrid({ rect: { x, y, width, height }, viewer }) {
    const lines = [1 / 3, 2 / 3]
        .map((part) => `M${x + width * part} ${y}v${height}M${x} ${y + height * part}h${width}`)
        .join('');
    return (
        <View aria-hidden testID="thirds-grid" style={layout.veil}>
            <Svg {...viewer}>
                <Path d={lines} stroke="black" strokeOpacity={0.35} strokeWidth={3} />
                <Path d={lines} stroke="white" />
            </Svg>
        </View>
    );
}
