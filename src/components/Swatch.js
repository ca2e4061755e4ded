import { View } from 'react-native';
import { layout, themedStyles, TOUCH_TARGET } from '../styles/theme.js';
import Touchable from './Touchable.js';

export default function Swatch({ color, label, chosen, ...props }) {
    const styles = useStyles();
    return (
        <Touchable
            tooltip={label}
            aria-label={label}
            {...props}
            style={[layout.center, styles.ring, chosen && styles.chosen]}
        >
            <View
                dataSet={{ keepsColor: true }}
                style={[styles.disc, { backgroundColor: color }]}
            />
        </Touchable>
    );
}

const useStyles = themedStyles((theme) => ({
    ring: { borderRadius: TOUCH_TARGET / 2, borderWidth: 2, borderColor: 'transparent' },
    chosen: { borderColor: theme.text },
    disc: { width: 32, height: 32, borderRadius: 16, borderWidth: 1, borderColor: theme.edge },
}));
