import { StyleSheet } from 'react-native';
import Label from './Label.js';

export default function Hint({ children }) {
    return (
        <Label kind="small" color="quiet" style={styles.hint}>
            {children}
        </Label>
    );
}

const styles = StyleSheet.create({
    hint: { paddingVertical: 4 },
});
