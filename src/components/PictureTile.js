import { View } from 'react-native';
import { layout, RADIUS, themedStyles } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import PictureBox from './PictureBox.js';
import Touchable from './Touchable.js';

/** A picture to press, two to a row. With `checked` it is a checkbox. */
export default function PictureTile({ label, source, checked, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
            onPress={onPress}
            style={[styles.tile, checked && styles.checked]}
        >
            <PictureBox source={source} side={104} contentFit="cover" />
            <View style={layout.row}>
                {checked && <Icon name="check-circle" size={16} color="accent" />}
                <Label centered>{label}</Label>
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
    checked: { borderColor: theme.accent },
}));
