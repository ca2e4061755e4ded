import { StyleSheet } from 'react-native';
import Input from '../Input.js';

/** A text field that the title of its card labels. */
export default function WordsField({ onChange, onCommit, ...props }) {
    return <Input {...props} onChangeText={onChange} onBlur={onCommit} style={styles.input} />;
}

const styles = StyleSheet.create({
    input: { marginBottom: 6 },
});
