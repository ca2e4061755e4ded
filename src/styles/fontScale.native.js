import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 32;

/** The factor by which the system's text size setting enlarges body text. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

/** The `fontSize` style for text of `points` at the default text size. */
export const toFontSize = (points) => points;

/** The `maxFontSizeMultiplier` for text of `points`. Titles grow less, so that their words fit. */
export const getMaxFontScale = (points) => Math.min(MAX_FONT_SIZE / points, MAX_FONT_SCALE);
