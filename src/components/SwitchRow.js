import { View } from 'react-native';
import { BRAND, layout, RADIUS, themedStyles } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

/** `leads` sets the label in bold, for a switch that heads a card. */
export default function SwitchRow({ label, value, onChange, leads, disabled }) {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={[layout.row, styles.row]}
        >
            <Label kind={leads ? 'strong' : 'body'} style={layout.fill}>
                {label}
            </Label>
            <View dataSet={{ keepsColor: true }} style={[styles.track, value && styles.trackOn]}>
                <View style={[layout.center, styles.knob]}>
                    {value && <Icon name="check" size={15} color={BRAND.raspberry} />}
                </View>
            </View>
        </Touchable>
    );
}

const useStyles = themedStyles((theme) => ({
    row: { marginHorizontal: -6, paddingHorizontal: 6, borderRadius: RADIUS.field },
    track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: theme.edge },
    trackOn: { alignItems: 'flex-end', backgroundColor: BRAND.raspberry },
    knob: { width: 21, height: 21, borderRadius: 11, backgroundColor: BRAND.white },
}));
