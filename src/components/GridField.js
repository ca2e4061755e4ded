import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BRAND, RADIUS, themedStyles, TOUCH_TARGET } from '../styles/theme.js';
import FieldRow from './FieldRow.js';
import IconButton from './IconButton.js';

const CELLS = Object.entries({
    topLeft: 'arrow-top-left',
    top: 'arrow-up',
    topRight: 'arrow-top-right',
    left: 'arrow-left',
    center: 'image-filter-center-focus',
    right: 'arrow-right',
    bottomLeft: 'arrow-bottom-left',
    bottom: 'arrow-down',
    bottomRight: 'arrow-bottom-right',
});

/** One of nine cells, numbered from 0 in reading order. */
export default function GridField({ label, value, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <FieldRow label={label}>
            <View role="radiogroup" aria-label={label} style={styles.grid}>
                {CELLS.map(([name, icon], cell) => (
                    <IconButton
                        key={name}
                        role="radio"
                        aria-checked={cell === value}
                        label={t(`grid.${name}`)}
                        icon={cell === value ? icon : 'circle-medium'}
                        color={cell === value ? BRAND.ink : 'edge'}
                        size={20}
                        onPress={() => onChange(cell)}
                        style={cell === value && styles.chosen}
                    />
                ))}
            </View>
        </FieldRow>
    );
}

const useStyles = themedStyles((theme) => ({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        width: 3 * TOUCH_TARGET,
        marginVertical: 4,
        borderRadius: RADIUS.card,
        backgroundColor: theme.well,
    },
    chosen: { borderWidth: 2, borderColor: theme.text, backgroundColor: BRAND.mint },
}));
