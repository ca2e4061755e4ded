import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const ReanimatedPath = Animated.createAnimatedComponent(Path);

/** An SVG path whose `data` is a shared value. */
export default function AnimatedPath({ data, ...pathProps }) {
    const animatedProps = useAnimatedProps(() => ({ d: data.get() }));
    return <ReanimatedPath {...pathProps} animatedProps={animatedProps} />;
}
