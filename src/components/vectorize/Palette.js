import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortHex } from '../../engine/color.js';
import { layout, themedStyles } from '../../styles/theme.js';
import Label from '../Label.js';

export default function Palette({ colors }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View role="list" aria-label={t('vectorize.palette')} style={[layout.wrap, styles.list]}>
            {colors.map((color) => (
                <View key={color} role="listitem" style={[layout.row, styles.entry]}>
                    <View style={[styles.dot, { backgroundColor: color }]} />
                    <Label kind="small" selectable>
                        {shortHex(color)}
                    </Label>
                </View>
            ))}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    list: { paddingVertical: 6, columnGap: 4 },
    entry: { minWidth: 84, gap: 4 },
    dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 1, borderColor: theme.edge },
}));
