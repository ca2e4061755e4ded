import { StyleSheet, View } from 'react-native';
import FieldError from './FieldError.js';
import Input from './Input.js';
import Label from './Label.js';

export default function TextField({ label, name = label, error, onChange, onCommit, ...props }) {
    return (
        <View style={styles.field}>
            <Label>{label}</Label>
            <Input
                label={name}
                invalid={Boolean(error)}
                onChangeText={onChange}
                onBlur={() => onCommit?.()}
                {...props}
            />
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4, paddingVertical: 4 },
});
