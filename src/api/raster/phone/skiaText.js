import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import memoize from 'lodash/memoize.js';
import { wordsOf } from '../../../engine/bitmap.js';
import { mapRect, scaling } from '../../../engine/geometry.js';
import fontFiles from '../../../styles/fontFiles.js';
import localUriOf from '../../phone/localUriOf.js';
import { allocated, bitmapOfImage, dataOf } from './skiaImages.js';

// A paragraph rounds each glyph's advance to whole pixels, so text is set large and scaled down.
const SET_SIZE = 2000;
const UNSEEN_SLOPE = 1e-6;
const NEVER_WRAPS = 1e8;
const INK_PROBE_PIXELS = 400_000;

const typefaces = Skia.TypefaceFontProvider.Make();
const blackPaint = Skia.Paint();

export const loadFont = memoize(async (name) => {
    const bytes = await new File(await localUriOf(fontFiles[name])).bytes();
    typefaces.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(dataOf(bytes)), name);
});

// The tiles of a watermark repeat one paragraph hundreds of times.
let cached = null;

/** A paragraph, since only that falls back by glyph. It is valid until the next call. */
function getParagraph({ text, fonts, color, opacity, atop }, paint) {
    const key = JSON.stringify([text, fonts, color, opacity, atop]);
    if (cached?.key === key) return cached.paragraph;

    const builder = Skia.ParagraphBuilder.Make({}, typefaces);
    builder.pushStyle({ fontFamilies: fonts, fontSize: SET_SIZE }, paint);
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(NEVER_WRAPS);
    cached?.paragraph.dispose();
    cached = { key, paragraph };
    return paragraph;
}

export function drawText(canvas, layer, paint) {
    // Skia snaps level text to whole pixels, so a preview would differ from the file.
    canvas.skew(0, UNSEEN_SLOPE);
    canvas.scale(layer.size / SET_SIZE, layer.size / SET_SIZE);
    const paragraph = getParagraph(layer, paint);
    paragraph.paint(canvas, 0, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
}

function boundsOfInk(bitmap) {
    const { width } = bitmap;
    const words = wordsOf(bitmap);
    let [left, right, first, last] = [width, 0, -1, 0];
    for (let at = 0, pixelCount = words.length; at < pixelCount; at++) {
        if (words[at] === 0) continue;
        const x = at % width;
        if (x < left) left = x;
        if (x >= right) right = x + 1;
        if (first < 0) first = at;
        last = at;
    }
    if (first < 0) return null;
    const top = Math.floor(first / width);
    return { x: left, y: top, width: right - left, height: Math.floor(last / width) + 1 - top };
}

/** At size 1. A paragraph does not tell where its glyphs reach, so it is drawn and looked at. */
const inkOf = memoize(
    (line, advance) => {
        const size = Math.sqrt(INK_PROBE_PIXELS / ((advance + 1) * 2));
        const [width, height] = [Math.ceil((advance + 1) * size), Math.ceil(2 * size)];
        const origin = { x: Math.round(size / 2), y: Math.round(1.4 * size) };
        const surface = allocated(Skia.Surface.Make(width, height));
        const canvas = surface.getCanvas();
        canvas.translate(origin.x, origin.y);
        drawText(canvas, { ...line, size }, blackPaint);
        const image = surface.makeImageSnapshot();
        const ink = boundsOfInk(bitmapOfImage(image)) ?? {
            ...origin,
            width: 0,
            height: 0,
        };
        image.dispose();
        surface.dispose();
        return mapRect(scaling(1 / size), { ...ink, x: ink.x - origin.x, y: ink.y - origin.y });
    },
    (line) => JSON.stringify(line),
);

export function measureText({ text, fonts, size }) {
    const line = { text, fonts };
    const advance = getParagraph(line, blackPaint).getMaxIntrinsicWidth() / SET_SIZE;
    return {
        advance: advance * size,
        get ink() {
            return mapRect(scaling(size), inkOf(line, advance));
        },
    };
}
