import { View } from 'react-native';
import { BRAND, layout, RADIUS, themedStyles } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import RadioGroup from './RadioGroup.js';
import Touchable from './Touchable.js';

/** Options that cannot share one row form an even grid: six in three columns, more in two. */
function getCellStyle(optionCount) {
    if (optionCount < 6) return null;
    return { minWidth: optionCount === 6 ? '30%' : '48%' };
}

/** A RadioGroup of labeled chips. An option is `{ value, label, icon, disabled, labelStyle }`. */
export default function ChoiceRow({ label, options, value, onChange, onActivate, showLabel }) {
    const styles = useStyles();
    const cellStyle = getCellStyle(options.length);

    function renderOption(option, radioProps, isChecked) {
        const color = isChecked ? BRAND.ink : 'text';
        return (
            <Touchable
                {...radioProps}
                style={[layout.center, styles.option, cellStyle, isChecked && styles.checked]}
            >
                {option.icon && <Icon name={option.icon} size={18} color={color} />}
                <Label
                    kind={isChecked ? 'strong' : 'body'}
                    color={color}
                    centered
                    style={[styles.label, option.labelStyle]}
                >
                    {option.label}
                </Label>
            </Touchable>
        );
    }

    return (
        <View style={styles.group}>
            {showLabel && <Label>{label}</Label>}
            <RadioGroup
                label={label}
                options={options}
                value={value}
                onChange={onChange}
                onActivate={onActivate}
                renderOption={renderOption}
                style={styles.options}
            />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    group: { gap: 6, paddingVertical: 4 },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    option: {
        flexDirection: 'row',
        flexGrow: 1,
        gap: 4,
        maxWidth: '100%',
        paddingHorizontal: 3,
        paddingVertical: 4,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.card,
        backgroundColor: theme.well,
    },
    checked: { borderColor: theme.text, backgroundColor: BRAND.mint },
    label: { flexShrink: 1 },
}));
