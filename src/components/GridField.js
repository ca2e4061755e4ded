import { useTranslation } from 'react-i18next';
import { BRAND, RADIUS, themedStyles, TOUCH_TARGET } from '../styles/theme.js';
import FieldRow from './FieldRow.js';
import IconButton from './IconButton.js';
import RadioGroup from './RadioGroup.js';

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
}).map(([name, icon], index) => ({ value: index, name, icon }));

/** One of nine cells, numbered from 0 in reading order. */
export default function GridField({ label, value, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <FieldRow label={label}>
            <RadioGroup
                label={label}
                options={CELLS}
                value={value}
                onChange={onChange}
                style={styles.grid}
                renderOption={({ name, icon }, radioProps, isChecked) => (
                    <IconButton
                        {...radioProps}
                        label={t(`grid.${name}`)}
                        icon={isChecked ? icon : 'circle-medium'}
                        color={isChecked ? BRAND.ink : 'edge'}
                        size={20}
                        style={isChecked && styles.checked}
                    />
                )}
            />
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
    checked: { borderWidth: 2, borderColor: theme.text, backgroundColor: BRAND.mint },
}));
