import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { BRAND, layout } from '../../styles/theme.js';
import AnimatedPath from '../editor/AnimatedPath.js';
import { toViewerPoint } from '../editor/toolGeometry.js';

const COLORS = { protect: BRAND.mint, erase: 'gray', remove: BRAND.raspberry };

/** The stroke under the pointer. `points` is a shared value, in pixels of the frame. */
export default function ActiveStroke({ viewer, toViewer, points, kind, diameter }) {
    const data = useDerivedValue(() => {
        const pairs = points.get().map((point) => {
            const { x, y } = toViewerPoint(toViewer, point);
            return `${x} ${y}`;
        });
        // The short last segment makes a single point a dot.
        return pairs.length ? `M${pairs.join('L')}h0.001` : 'M0 0';
    });
    return (
        <View aria-hidden style={layout.veil}>
            <Svg {...viewer}>
                <AnimatedPath
                    data={data}
                    fill="none"
                    stroke={COLORS[kind]}
                    strokeOpacity={0.6}
                    strokeWidth={diameter}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
}
