import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansKR_700Bold } from '@expo-google-fonts/noto-sans-kr/700Bold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_700Bold } from '@expo-google-fonts/noto-sans-sc/700Bold';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Asset } from 'expo-asset';
import mapValues from 'lodash/mapValues.js';
import { FONT_FAMILIES } from '../styles/fontFamilies.js';

const CYRILLIC = 'U+0400-04FF, U+2116';
const HANGUL = 'U+AC00-D7AF';
const HAN_AND_KANA = 'U+3000-30FF, U+4E00-9FFF, U+FF00-FFEF';

// DM Sans covers only Latin, and a desktop system may have no CJK font installed.
const SCRIPT_FONTS = {
    ru: {
        unicodeRange: CYRILLIC,
        regular: Rubik_400Regular,
        bold: Rubik_500Medium,
    },
    ja: {
        unicodeRange: HAN_AND_KANA,
        regular: NotoSansJP_400Regular,
        bold: NotoSansJP_700Bold,
    },
    ko: {
        unicodeRange: HANGUL,
        regular: NotoSansKR_400Regular,
        bold: NotoSansKR_700Bold,
    },
    'zh-Hans': {
        unicodeRange: HAN_AND_KANA,
        regular: NotoSansSC_400Regular,
        bold: NotoSansSC_700Bold,
    },
};

// The browser downloads a face only when it renders a character in its `unicodeRange`.
function createFontFaces({ unicodeRange, ...assetsByWeight }) {
    return Object.entries(assetsByWeight).map(([weight, asset]) => {
        const source = `url("${Asset.fromModule(asset).uri}")`;
        return new FontFace(FONT_FAMILIES[weight], source, { unicodeRange });
    });
}

const fontFacesByLanguage = mapValues(SCRIPT_FONTS, createFontFaces);
Object.values(fontFacesByLanguage)
    .flat()
    .forEach((fontFace) => document.fonts.add(fontFace));

/** Sets the language that screen readers use, and prioritizes its glyph variants. */
export default function setDocumentLanguage(languageTag) {
    document.documentElement.lang = languageTag;
    // Japanese and Chinese share code points; where ranges overlap, the last face added is used.
    for (const fontFace of fontFacesByLanguage[languageTag] ?? []) {
        document.fonts.delete(fontFace);
        document.fonts.add(fontFace);
    }
}
