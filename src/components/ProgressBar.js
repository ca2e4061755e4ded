import { View } from 'react-native';
import { themedStyles } from '../styles/theme.js';

export default function ProgressBar({ label, fraction, style }) {
    const styles = useStyles();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: theme.line },
    done: { height: '100%', minWidth: 8, borderRadius: 4, backgroundColor: theme.accent },
}));
