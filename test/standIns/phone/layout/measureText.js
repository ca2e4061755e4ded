import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import memoize from 'lodash/memoize.js';
import { FONTS } from '../../../../src/styles/theme.js';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/dm-sans';
const LINE_HEIGHT = 1.302;
const ICON_GLYPH = /^\p{Private_Use}$/u;

GlobalFonts.registerFromPath(`${FONT_DIRECTORY}/400Regular/DMSans_400Regular.ttf`, 'Body');
GlobalFonts.registerFromPath(`${FONT_DIRECTORY}/700Bold/DMSans_700Bold.ttf`, 'Strong');
const context = createCanvas(1, 1).getContext('2d');

const measureWidth = memoize(
    (text, font) => Object.assign(context, { font }).measureText(text).width,
    (text, font) => `${font} ${text}`,
);

/** The `lines` and size of a text that wraps at spaces within `maxWidth`, which may be NaN. */
export default function measureText(text, { fontFamily, fontSize }, maxWidth, maxLineCount) {
    if (ICON_GLYPH.test(text)) return { lines: [text], width: fontSize, height: fontSize };

    const font = `${fontSize}px ${fontFamily === FONTS.bold ? 'Strong' : 'Body'}`;
    const lines = text
        .split('\n')
        .flatMap((paragraph) => wrapParagraph(paragraph, font, maxWidth))
        .slice(0, maxLineCount || undefined);
    const width = Math.ceil(Math.max(...lines.map((line) => measureWidth(line, font))));
    return {
        lines,
        breaksWord: width > maxWidth + 1 && !maxLineCount,
        width: width > maxWidth ? maxWidth : width,
        height: Math.ceil(lines.length * fontSize * LINE_HEIGHT),
    };
}

function wrapParagraph(paragraph, font, maxWidth) {
    const [firstWord, ...words] = paragraph.split(' ');
    const lines = [firstWord];
    for (const word of words) {
        const extendedLine = `${lines.at(-1)} ${word}`;
        if (measureWidth(extendedLine, font) > maxWidth) lines.push(word);
        else lines[lines.length - 1] = extendedLine;
    }
    return lines;
}
