import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { LANGUAGES } from '../../src/locales/languages.js';
import findFiles from './findFiles.js';

const ICON_GLYPH_MAP =
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

const readText = (file) => readFileSync(file, 'utf8');

/** Returns the character of every icon whose name is a string literal in src/. */
function getIconCharacters() {
    const codePointsByName = JSON.parse(readText(new URL(import.meta.resolve(ICON_GLYPH_MAP))));
    const sourceCode = findFiles('src', /\.js$/).map(readText).join('\n');
    const literals = new Set(sourceCode.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
    return Object.entries(codePointsByName)
        .filter(([name]) => literals.has(name))
        .map(([, codePoint]) => String.fromCodePoint(codePoint))
        .join('');
}

const getLanguageCharacters = (tag) =>
    LANGUAGES[tag].nativeName + readText(`src/locales/${tag}.json`);

/** Removes unused glyphs from the interface fonts. The fonts for text on images stay complete. */
export default async function subsetInterfaceFonts(outputDirectory) {
    const subsets = [
        [/^MaterialCommunityIcons\..*ttf$/, getIconCharacters()],
        [/^NotoSansJP_(400|700)/, getLanguageCharacters('ja')],
        [/^NotoSansKR_(400|700)/, getLanguageCharacters('ko')],
        [/^NotoSansSC_(400|700)/, getLanguageCharacters('zh-Hans')],
    ];
    for (const [namePattern, characters] of subsets) {
        for (const fontPath of findFiles(outputDirectory, namePattern)) {
            writeFileSync(fontPath, await subsetFont(readFileSync(fontPath), characters));
        }
    }
}
