import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradientEnds } from '../../engine/layout/sizes.js';
import { usePipeline } from '../../state/QueueContext.js';
import { RADIUS } from '../../styles/theme.js';

const SHAPE = { width: 6, height: 1 };

const asShares = ({ x, y }) => ({ x: x / SHAPE.width, y: y / SHAPE.height });

export default function GradientSwatch() {
    const { c1, c2, angle } = usePipeline('backdrop.gradient');
    const [start, end] = gradientEnds(SHAPE, angle).map(asShares);
    return (
        <LinearGradient
            aria-hidden
            colors={[c1, c2]}
            start={start}
            end={end}
            style={styles.swatch}
        />
    );
}

const styles = StyleSheet.create({
    swatch: {
        aspectRatio: SHAPE.width / SHAPE.height,
        marginVertical: 4,
        borderRadius: RADIUS.card,
    },
});
