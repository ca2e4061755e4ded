import { View } from 'react-native';
import { useFontScale } from '../styles/fontScale';
import { layout, RADIUS, themedStyles } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import PictureBox from './PictureBox.js';
import Touchable from './Touchable.js';

const MIN_WIDTH = 112;

/** A picture to press, two to a row at the default text size. With `checked` it is a checkbox. */
export default function PictureTile({ label, source, checked, onPress }) {
    const styles = useStyles();
    const minWidth = MIN_WIDTH * useFontScale();
    return (
        <Touchable
            {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
            onPress={onPress}
            style={[styles.tile, { minWidth }, checked && styles.checked]}
        >
            <PictureBox source={source} side={96} contentFit="cover" />
            <View style={[layout.row, styles.caption]}>
                {checked && <Icon name="check-circle" size={16} color="accent" />}
                <Label centered style={styles.label}>
                    {label}
                </Label>
            </View>
        </Touchable>
    );
}

const useStyles = themedStyles((theme) => ({
    tile: {
        flexBasis: '45%',
        flexGrow: 1,
        alignItems: 'center',
        alignSelf: 'stretch',
        gap: 6,
        padding: 8,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.picture,
        backgroundColor: theme.well,
    },
    caption: { maxWidth: '100%' },
    label: { flexShrink: 1 },
    checked: { borderColor: theme.accent },
}));
