import { useFonts } from 'expo-font';
import startCase from 'lodash/startCase.js';
import { Text } from 'react-native';
import FONT_FILES from '../../styles/fontFiles.js';
import { getMaxFontScale, toFontSize } from '../../styles/fontScale';
import { FONTS } from '../../styles/theme.js';

const FONT_SIZE = 17;

export const nameOfTypeface = (typeface) =>
    typeface === 'dm-sans' ? 'DM Sans' : startCase(typeface);

/** A typeface's name in its own face, which loads when it is first shown. */
export default function TypefaceName({ typeface, style }) {
    const [isLoaded] = useFonts({ [typeface]: FONT_FILES[typeface] });
    const face = {
        fontFamily: isLoaded ? typeface : FONTS.regular,
        fontSize: toFontSize(FONT_SIZE),
    };
    return (
        <Text maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)} style={[face, style]}>
            {nameOfTypeface(typeface)}
        </Text>
    );
}
