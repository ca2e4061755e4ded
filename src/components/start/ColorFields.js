import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { BRAND, layout, useTheme } from '../../styles/theme.js';

/** The diagonal fields behind the Start card. */
export default function ColorFields() {
    const theme = useTheme();
    return (
        <View aria-hidden style={[layout.veil, { backgroundColor: theme.card }]}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Polygon points="0,46 100,24 100,100 0,100" fill={theme.field} />
                <Polygon points="0,0 100,0 100,38 0,22" fill={BRAND.raspberry} />
            </Svg>
        </View>
    );
}
