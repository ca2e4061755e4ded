import mapValues from 'lodash/mapValues.js';
import { Platform } from 'react-native';

/** The family names under which the interface fonts are registered. */
export const FONT_FAMILIES = { regular: 'DMSans-Regular', bold: 'DMSans-Bold' };

/** Values for `fontFamily`. Without a generic family, browsers use a serif for missing glyphs. */
export const FONTS = Platform.select({
    web: mapValues(FONT_FAMILIES, (family) => `${family}, sans-serif`),
    default: FONT_FAMILIES,
});
