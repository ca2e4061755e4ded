import { StyleSheet, View } from 'react-native';
import FieldError from './FieldError.js';
import Label from './Label.js';

/**
 * A label with its controls beside it, or under it where it is long, and then its error. A control
 * that grows needs `controlsWidth`, or Yoga measures the controls as wide as the whole row.
 */
export default function FieldRow({ label, error, controlsWidth, children }) {
    return (
        <View style={styles.field}>
            <View testID="field-row" style={styles.row}>
                <Label style={styles.label}>{label}</Label>
                <View style={[styles.controls, { flexBasis: controlsWidth }]}>{children}</View>
            </View>
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    label: { minWidth: 78 },
    controls: {
        flexDirection: 'row',
        flexGrow: 1,
        flexWrap: 'wrap',
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 8,
    },
});
