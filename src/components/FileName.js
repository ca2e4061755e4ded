import { StyleSheet, View } from 'react-native';
import Label from './Label.js';

const TAIL_LETTERS = 7;

/** A name on one line, shortened in the middle: in a batch, names often differ only at the end. */
export default function FileName({ name }) {
    const letters = [...name.normalize()];
    return (
        <View style={styles.name}>
            <Label kind="strong" numberOfLines={1} style={styles.head}>
                {letters.slice(0, -TAIL_LETTERS).join('').replace(/ $/, '\u00A0')}
            </Label>
            <Label kind="strong">{letters.slice(-TAIL_LETTERS).join('')}</Label>
        </View>
    );
}

const styles = StyleSheet.create({
    name: { flexDirection: 'row', maxWidth: '100%' },
    head: { flexShrink: 1 },
});
