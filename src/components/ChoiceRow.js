import { View } from 'react-native';
import { BRAND, layout, RADIUS, themedStyles } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

/** One of `options`: `{ value, label, icon, disabled, labelStyle }`. `label` names the group. */
export default function ChoiceRow({ label, options, value, onChange, showLabel }) {
    const styles = useStyles();
    return (
        <View style={styles.group}>
            {showLabel && <Label>{label}</Label>}
            <View role="radiogroup" aria-label={label} style={styles.options}>
                {options.map((option) => {
                    const chosen = option.value === value;
                    const color = chosen ? BRAND.ink : 'text';
                    return (
                        <Touchable
                            key={option.value}
                            role="radio"
                            aria-checked={chosen}
                            disabled={option.disabled}
                            onPress={() => onChange(option.value)}
                            style={[layout.center, styles.option, chosen && styles.chosen]}
                        >
                            {option.icon && <Icon name={option.icon} size={18} color={color} />}
                            <Label
                                kind={chosen ? 'strong' : 'body'}
                                color={color}
                                centered
                                style={[styles.label, option.labelStyle]}
                            >
                                {option.label}
                            </Label>
                        </Touchable>
                    );
                })}
            </View>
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
        paddingHorizontal: 7,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.card,
        backgroundColor: theme.well,
    },
    chosen: { borderColor: theme.text, backgroundColor: BRAND.mint },
    label: { flexShrink: 1 },
}));
