import { StyleSheet } from 'react-native';
import { layout, RADIUS } from '../styles/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, label, color, size, style, ...props }) {
    return (
        <Touchable
            tooltip={label}
            aria-label={label}
            {...props}
            style={[layout.center, styles.button, style]}
        >
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: RADIUS.card },
});
