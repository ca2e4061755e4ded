import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';
import { expect, test } from '../support/browserTest.js';
import { cameraFile, grain, PRIVATE_TEXTS, tagsOf, textsIn } from '../support/cameraFiles.js';
import { SCREENS } from '../support/chromium.js';
import { fileOf, samplePath } from '../support/driveApp.js';
import inWorkers from '../support/inWorkers.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    drawShapes,
    pixelAt,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const redDisc = () => drawShapes(121, 91, '<circle cx="60" cy="45" r="30" fill="#d22"/>');

async function decodeHeic(bytes) {
    const [image] = new libheif.HeifDecoder().decode(bytes);
    const bitmap = bitmapOf(image.get_width(), image.get_height(), () => [0, 0, 0]);
    return new Promise((resolve) => image.display(bitmap, resolve));
}

test('a save opens the next picture with the same choices, and the last says All done', async ({
    app,
    page,
}) => {
    const picture = grain(40, 30, (x) => 1 + x * 6);
    await app.open(...['a.png', 'b.png', 'SKU1.MAIN.png'].map((name) => fileOf(name, picture)));

    const first = await app.save('PNG');
    await expect(page.getByRole('img', { name: 'Preview of b.png' })).toBeVisible();
    await expect(page.getByText('1 of 3 saved')).toBeVisible();

    const second = await app.save('TIFF');
    await app.button('Save').click();
    const third = await app.downloadFrom(app.button('Save As TIFF'));
    await expect(page.getByText('All done')).toBeVisible();
    await expect(app.button('Choose from Files')).toBeVisible();

    const files = [first, second, third];
    expect(files.map(({ name }) => name)).toEqual(['a.png', 'b.tiff', 'SKU1.MAIN.tiff']);
    for (const { bytes } of files) expect(await decodeWithSharp(bytes)).toEqual(picture);
});

test('JPEG warns before it flattens onto white, and Cancel keeps the sheet open', async ({
    app,
    page,
}) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await app.open(fileOf('a.jpg', await redDisc()));
    await app.button('Save').click();
    await app.radio('JPEG').click();
    await app.button('Save As JPEG').click();
    await expect(page.getByText('JPEG has no transparency')).toBeVisible();
    await app.button('Cancel').click();

    await app.button('Save As JPEG').click();
    const { name, bytes } = await app.downloadFrom(app.button('Continue'));
    const saved = await decodeWithSharp(bytes);
    expect([name, (await sharp(bytes).metadata()).format, downloads.length]).toEqual([
        'a.jpg',
        'jpeg',
        1,
    ]);
    expect(pixelAt(saved, 2, 2)).toEqual([255, 255, 255, 255]);
    expect(pixelAt(saved, 60, 45)[1]).toBeCloseTo(0x22, -1);
});

test('a photo is saved upright, with its credits and without its location, in every format', async ({
    app,
}) => {
    const formats = ['PNG', 'JPEG', 'TIFF', 'WebP', 'HEIC'];
    const photo = await cameraFile('jpeg');
    await app.open(...formats.map((format, at) => fileOf(`${at}.jpg`, photo)));
    for (const format of formats) {
        const { bytes } = await app.save(format);
        const { exif, gps } = tagsOf(bytes);
        const saved = await (format === 'HEIC' ? decodeHeic(bytes) : decodeWithSharp(bytes));
        expect(sizeOf(saved), format).toEqual([32, 48]);
        expect(pixelAt(saved, 16, 8)[0], format).toBeCloseTo(200, -1);
        expect([exif.Artist.description, exif.XResolution.description], format).toEqual([
            'The Studio',
            '300',
        ]);
        expect([gps, textsIn(bytes, PRIVATE_TEXTS)], format).toEqual([undefined, []]);
    }
});

test('HEIC has one fixed quality and keeps transparency', async ({ app, page }) => {
    const disc = await redDisc();
    await app.open(fileOf('disc.png', disc));
    await app.button('Save').click();
    await app.radio('HEIC').click();
    await expect(page.getByText('one fixed quality')).toBeVisible();
    await expect(app.slider('Quality')).toBeHidden();
    const { name, bytes } = await app.downloadFrom(app.button('Save As HEIC'));
    const saved = await decodeHeic(bytes);
    expect([name, ...sizeOf(saved)]).toEqual(['disc.heic', 121, 91]);
    expect(difference(saved, disc).overall).toBeLessThan(2);
});

test('HEIC falls back to PNG, with a notice, where its encoder fails', async ({ app, page }) => {
    const disc = await redDisc();
    await app.open(fileOf('disc.png', disc));
    await inWorkers(page, () => {
        self.Worker = Worker.bind(null, 'data:text/javascript,not a script');
    });
    const { name, bytes } = await app.save('HEIC');
    await expect(app.button('Choose from Files')).toBeVisible();
    await expect(page.getByText("HEIC can't be written here")).toBeVisible();
    expect([name, await decodeWithSharp(bytes)]).toEqual(['disc.png', disc]);
});

test('a save shows its progress, and Cancel writes nothing', async ({ app, page }) => {
    await app.open(fileOf('disc.png', await redDisc()));
    await inWorkers(page, () => {
        self.Worker = Worker.bind(null, 'data:text/javascript,"never answers"');
    });
    await app.button('Save').click();
    await app.radio('HEIC').click();
    await app.button('Save As HEIC').click();
    await expect(page.getByRole('progressbar', { name: 'Saving' })).toBeVisible();
    await app.button('Cancel').click();

    await app.radio('WebP').click();
    await app.field('File name').fill('新しい/名前');
    expect((await app.downloadFrom(app.button('Save As WebP'))).name).toBe('新しい_名前.webp');
});

test('the size shown is that of the file, with its limit and density', async ({ app, page }) => {
    await app.open(fileOf('grain.png', grain(600, 300)));
    await app.button('Save').click();
    await app.button('More').click();
    await app.type('DPI', 300);
    await expect(page.getByText('Prints at 5.1 × 2.5 cm (2 × 1 in)')).toBeVisible();
    await app.toggle('Limit the file size').click();
    await app.type('Keep under', 60);
    await expect(page.getByRole('alert')).toContainText("won't fit in 60 KB");

    await app.radio('JPEG').click();
    const summary = await page.getByText(/^600 × 300 px · \d+ KB$/).textContent();
    const { bytes } = await app.downloadFrom(app.button('Save As JPEG'));
    expect(summary).toContain(`· ${Math.ceil(bytes.length / 1000)} KB`);
    expect(bytes.length).toBeLessThanOrEqual(60_000);
    expect((await sharp(bytes).metadata()).density).toBe(300);
});

test("a drawing's PNG is about as small as sharp makes it", async ({ app }) => {
    const drawing = await decodeWithSharp(samplePath('character.png'));
    await app.open(fileOf('drawing.png', drawing));
    const { bytes } = await app.save();
    expect(difference(await decodeWithSharp(bytes), drawing).overall).toBe(0);
    expect(bytes.length).toBeLessThan(1.15 * (await sharpOf(drawing).png().toBuffer()).length);
});

test('on a phone, the Save screen of a batch leads to Save all', async ({ app, page }) => {
    await page.setViewportSize(SCREENS.phone.viewport);
    await app.open(fileOf('a.png', grain(20, 10)), fileOf('b.png', grain(20, 10)));
    await app.button('Save').click();
    await app.button('Save all').click();
    await expect(app.button('Save 2 files')).toBeVisible();
});

test('the result can be copied', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const disc = await redDisc();
    await app.open(fileOf('disc.png', disc));
    await app.button('Save').click();
    await app.radio('JPEG').click();
    await app.button('Copy picture').click();
    await expect(page.getByText('Picture copied')).toBeVisible();
    const copied = await page.evaluate(async () => {
        const [item] = await navigator.clipboard.read();
        return [...new Uint8Array(await (await item.getType('image/png')).arrayBuffer())];
    });
    expect(difference(await decodeWithSharp(Buffer.from(copied)), disc).overall).toBeLessThan(0.1);
});

test('closing the window asks first only while edits are unsaved', async ({ app, page }) => {
    const wouldAsk = () =>
        page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
    await app.open(fileOf('a.png', grain(20, 10)), fileOf('b.png', grain(20, 10)));
    await app.button('Rotate right').click();
    await expect.poll(wouldAsk).toBe(true);
    await app.save();
    await expect.poll(wouldAsk).toBe(false);

    await app.button('Rotate right').click();
    const asked = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await asked).type()).toBe('beforeunload');
    await (await asked).dismiss();
});
