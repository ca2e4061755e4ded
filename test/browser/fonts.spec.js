import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import fontPathOf from '../support/fontPathOf.js';
import { bitmapOf, decodeWithSharp, sharpOf } from '../support/pictures.js';
import { boundsWhere } from '../support/pixelSearch.js';

/** The ink of a line as a small grid of coverage, which is the same wherever the line was put. */
function inkOf(bitmap) {
    const { x, y, width, height } = boundsWhere(bitmap, (pixel) => pixel[3] > 127);
    const tight = sharpOf(bitmap).extract({ left: x, top: y, width, height });
    return tight.resize(64, 12, { fit: 'fill' }).extractChannel('alpha').raw().toBuffer();
}

async function setElsewhere(text, font) {
    GlobalFonts.registerFromPath(fontPathOf(font), font);
    const context = createCanvas(600, 140).getContext('2d');
    context.font = `72px "${font}"`;
    context.fillText(text, 10, 100);
    return decodeWithSharp(await context.canvas.encode('png'));
}

for (const [language, text, font, loads] of [
    ['Russian', 'Наклейка', 'rubik', ['Rubik']],
    ['Japanese', '写真のシール', 'noto-sans-jp', ['NotoSansJP', 'NotoSansSC']],
    ['Korean', '사진스티커', 'noto-sans-kr', ['NotoSansKR']],
    ['Chinese', '照片贴纸', 'noto-sans-sc', ['NotoSansSC']],
]) {
    test(`a ${language} title is set in a bundled font that loads on first need`, async ({
        app,
        context,
    }) => {
        const loaded = new Set();
        context.on('request', (request) => {
            const [, name] = request.url().match(/(\w+)_600SemiBold/) ?? [];
            if (name) loaded.add(name);
        });
        await app.open(
            fileOf(
                'veil.png',
                bitmapOf(1000, 4, () => [0, 0, 0, 20]),
            ),
        );
        await app.stage('Text');
        await app.field('Title').fill(text);

        const ink = await inkOf(await app.savedPixels());
        const expected = await inkOf(await setElsewhere(text, font));
        const error = ink.reduce((sum, value, at) => sum + Math.abs(value - expected[at]), 0);
        expect(error / ink.length).toBeLessThan(15);
        expect([...loaded].sort()).toEqual(loads);
    });
}
