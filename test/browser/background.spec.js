import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { drawShapes, pixelAt, sizeOf } from '../support/pictures.js';

const WHITE = [255, 255, 255, 255];
const ORANGE = [255, 165, 0, 255];
const CLEAR = [0, 0, 0, 0];

const face = () =>
    drawShapes(
        400,
        300,
        `<rect width="400" height="300" fill="white"/><circle cx="200" cy="150" r="120" fill="orange"/>
        <circle cx="150" cy="120" r="30" fill="white"/><circle cx="250" cy="120" r="30" fill="white"/>`,
    );

async function openWithAuto(app, picture) {
    await app.open(fileOf('picture.png', picture));
    await app.stage('Background');
    await app.radio('Auto').click();
}

async function takeBrush(app, page, name) {
    await app.radio(name).click();
    await page.getByLabel(/^Brush at /).waitFor();
}

async function paint(app, page, from, to) {
    const [start, end] = [await app.pointAt(...from), await app.pointAt(...to)];
    await page.mouse.move(...start);
    await page.mouse.down();
    await page.mouse.move(...end, { steps: 6 });
    await page.mouse.up();
}

test('Auto clears the blue around and inside an O, and keeps white details', async ({ app }) => {
    const logo = await drawShapes(
        300,
        200,
        `<rect width="300" height="200" fill="#1E50E6"/><rect x="200" y="90" width="40" height="20" fill="white"/>
        <circle cx="100" cy="100" r="50" fill="none" stroke="orange" stroke-width="20"/>`,
    );
    await openWithAuto(app, logo);
    await expect(app.field('Background color hex')).toHaveValue('#1E50E6');
    await app.stage('Trim/Transform');
    await app.toggle('Auto-trim').click();

    const saved = await app.savedPixels();
    expect(sizeOf(saved)).toEqual([200, 120]);
    expect([10, 60, 140, 180].map((x) => pixelAt(saved, x, 60))).toEqual([
        ORANGE,
        CLEAR,
        CLEAR,
        WHITE,
    ]);
});

test('a Protect stroke restores an eye white, and is one step to undo', async ({ app, page }) => {
    await openWithAuto(app, await face());
    await takeBrush(app, page, 'Protect');
    await paint(app, page, [140, 120], [160, 120]);
    await paint(app, page, [240, 120], [260, 120]);
    await app.button('Undo').click();

    const saved = await app.savedPixels();
    expect([20, 150, 250].map((x) => pixelAt(saved, x, 145))).toEqual([CLEAR, WHITE, CLEAR]);
});

test('the brush lands under the pointer on a turned and zoomed picture', async ({ app, page }) => {
    await app.open(fileOf('picture.png', await face()));
    await app.button('Rotate right').click();
    await app.stage('Background');
    await takeBrush(app, page, 'Remove');
    await app.type('Brush size value', 16);
    await app.button('Zoom in').click();
    await app.button('Zoom in').click();
    await paint(app, page, [100, 200], [130, 200]);

    const saved = await app.savedPixels();
    expect([196, 199, 200, 203].map((y) => pixelAt(saved, 115, y))).toEqual([
        ORANGE,
        CLEAR,
        CLEAR,
        ORANGE,
    ]);
});

test('the brush works by keyboard alone', async ({ app, page }) => {
    await openWithAuto(app, await face());
    await takeBrush(app, page, 'Protect');
    for (const key of ['Shift+ArrowRight', 'Shift+ArrowRight', 'Shift+ArrowUp', 'Space']) {
        await page.keyboard.press(key);
    }
    await expect(page.getByLabel(/^Brush at /)).toBeFocused();

    const saved = await app.savedPixels();
    expect([150, 250].map((x) => pixelAt(saved, x, 100))).toEqual([CLEAR, WHITE]);
});

test('the eyedropper overrides the color until it is detected again', async ({ app, page }) => {
    const hex = app.field('Background color hex');
    await openWithAuto(app, await face());
    await app.toggle('Eyedropper').click();
    await page.getByLabel(/^Eyedropper at /).press('Enter');
    await expect(hex).toHaveValue('#FFA500');
    await app.button('Detect again').click();
    await expect(hex).toHaveValue('#FFFFFF');

    await app.toggle('Eyedropper').click();
    await page.getByLabel(/^Eyedropper at /).waitFor();
    await page.mouse.click(...(await app.pointAt(200, 240)));
    await expect(hex).toHaveValue('#FFA500');
    const saved = await app.savedPixels();
    expect([20, 200].map((x) => pixelAt(saved, x, 150))).toEqual([WHITE, CLEAR]);
});

test('the panel says when a picture is already cut out, and when nothing is left', async ({
    app,
    page,
}) => {
    await openWithAuto(app, await drawShapes(60, 60, '<circle cx="30" cy="30" r="20"/>'));
    await expect(page.getByText(/already cut out/)).toBeVisible();
    await app.type('Background color hex', '000');
    await expect(page.getByText(/^Nothing is left of the picture/)).toBeVisible();
});
