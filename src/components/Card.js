import { View } from 'react-native';
import { RADIUS, themedStyles } from '../styles/theme.js';
import Label from './Label.js';

/** A group of controls, under a `title` or named for screen readers by `label`. */
export default function Card({ title, label = title, style, children }) {
    const styles = useStyles();
    return (
        <View role="group" aria-label={label} style={[styles.card, style]}>
            {title && (
                <Label kind="strong" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Label>
            )}
            {children}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    card: {
        gap: 4,
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderWidth: 1,
        borderColor: theme.line,
        borderRadius: RADIUS.card,
        backgroundColor: theme.card,
    },
    title: { paddingVertical: 6 },
}));
