import { expect, test } from '../support/browserTest.js';
import { SCREENS } from '../support/chromium.js';
import createTouchScreen from '../support/createTouchScreen.js';
import { fileOf } from '../support/driveApp.js';
import { bitmapOf, decodeWithSharp, pixelAt, sizeOf } from '../support/pictures.js';

const picture = bitmapOf(200, 100, (x, y) => [x, y, 90]);

test.beforeEach(async ({ app }) => {
    await app.open(fileOf('ramp.png', picture));
    await app.button('Adjust crop').click();
    await app.slider('Crop, left edge').waitFor();
});

test('a crop is drawn under a loupe, nudged by keys and saved bit for bit', async ({
    app,
    page,
}) => {
    await app.drag(await app.pointAt(20, 30), await app.pointAt(120, 80), () =>
        expect(page.getByTestId('loupe')).toBeVisible(),
    );
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Shift+ArrowUp');
    await app.slider('Crop, right edge').press('Shift+ArrowLeft');
    await app.button('Done').click();
    expect(await app.savedPixels()).toEqual(
        bitmapOf(90, 50, (x, y) => pixelAt(picture, x + 21, y + 20)),
    );
});

test('the loupe shows the pixel under the pointer', async ({ app, page }) => {
    await page.mouse.move(...(await app.pointAt(120, 70)));
    const getLoupePixel = async () =>
        pixelAt(await decodeWithSharp(await page.getByTestId('loupe').screenshot()), 68, 68);
    await expect.poll(getLoupePixel).toEqual(pixelAt(picture, 120, 70));
});

test('a handle keeps the chosen ratio', async ({ app }) => {
    await app.radio('1:1').click();
    await app.drag(await app.pointAt(150, 100), await app.pointAt(110, 55));
    const saved = await app.savedPixels();
    expect(sizeOf(saved)).toEqual([60, 60]);
    expect(pixelAt(saved, 0, 0)).toEqual([50, 0, 90, 255]);
});

test('on a straightened picture, a handle stops at the edge and moves no other', async ({
    app,
}) => {
    const readEdge = async (name) =>
        Number(await app.slider(`Crop, ${name} edge`).getAttribute('aria-valuenow'));
    const readOtherEdges = () => Promise.all(['left', 'top', 'bottom'].map(readEdge));
    await app.type('Straighten value', 10);
    await expect.poll(app.shownSize).toEqual([215, 134]);
    await app.slider('Crop, top edge').press('Shift+ArrowDown');
    await app.slider('Crop, right edge').press('Shift+ArrowLeft');
    const expected = await readOtherEdges();

    for (let count = 0; count < 8; count++)
        await app.slider('Crop, right edge').press('Shift+ArrowRight');
    // The bottom right corner meets the picture's side at 107 + (100 − 37.5 sin 10°) / cos 10°.
    expect(await readEdge('right')).toBe(201);
    expect(await readOtherEdges()).toEqual(expected);
});

test.describe('on a phone', () => {
    test.use(SCREENS.phone);

    test('a finger drags a handle and sees the size', async ({ app, page }) => {
        const touch = await createTouchScreen(page);
        await touch('touchStart', await app.pointAt(200, 100));
        await touch('touchMove', await app.pointAt(170, 80));
        await touch('touchMove', await app.pointAt(150, 60));
        await expect(page.getByText('150 × 60 px', { exact: true })).toBeVisible();
        await touch('touchEnd');
        expect(sizeOf(await app.savedPixels())).toEqual([150, 60]);
    });

    test('a second finger cancels the drag and zooms', async ({ app, page }) => {
        const touch = await createTouchScreen(page);
        const [x, y] = await app.pointAt(100, 50);
        const fittedWidth = (await app.preview.boundingBox()).width;
        await touch('touchStart', [x, y + 20]);
        await touch('touchMove', [x - 20, y + 10]);
        await touch('touchMove', [x - 30, y]);
        await touch('touchStart', [x - 30, y], [x + 30, y]);
        for (let spread = 40; spread <= 120; spread += 20) {
            await touch('touchMove', [x - spread, y], [x + spread, y]);
        }
        await touch('touchEnd');
        await expect
            .poll(async () => (await app.preview.boundingBox()).width)
            .toBeGreaterThan(1.5 * fittedWidth);
        await expect(app.button('Undo')).toBeDisabled();
    });
});
