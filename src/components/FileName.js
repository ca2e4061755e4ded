import { Platform, StyleSheet, View } from 'react-native';
import Label from './Label.js';

const TAIL_LENGTH = 7;

/** A name on one line, shortened in the middle: in a batch, names often differ only at the end. */
export default function FileName({ name, color, style }) {
    const labelProps = { kind: 'strong', color, numberOfLines: 1 };
    if (Platform.OS !== 'web') {
        return (
            <Label {...labelProps} ellipsizeMode="middle" style={style}>
                {name}
            </Label>
        );
    }

    // Browsers put an ellipsis only at the end of a text.
    const characters = [...name.normalize()];
    return (
        <View style={styles.name}>
            <Label {...labelProps} style={[style, styles.head]}>
                {characters.slice(0, -TAIL_LENGTH).join('').replace(/ $/, '\u00A0')}
            </Label>
            <Label {...labelProps} style={[style, styles.tail]}>
                {characters.slice(-TAIL_LENGTH).join('').replace(/^ /, '\u00A0')}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    name: { flexDirection: 'row', maxWidth: '100%' },
    head: { flexShrink: 1 },
    tail: { flexShrink: 0 },
});
