import { expect, test } from '../support/browserTest.js';
import { SCREENS } from '../support/chromium.js';
import createTouchScreen from '../support/createTouchScreen.js';
import { fileOf, samplePath } from '../support/driveApp.js';
import { bitmapOf, decodeWithSharp, pixelAt } from '../support/pictures.js';

const onScreen = async (page, clip) => decodeWithSharp(await page.screenshot({ clip }));
const zoomLevel = (page) => page.getByRole('button', { name: /show actual pixels/ });

test('X on the only picture returns to Start, and Undo brings it back with its edits', async ({
    app,
    page,
}) => {
    await app.button('Try a sample').click();
    await app.button('Logo').click();
    await app.button('Rotate right').click();
    await app.button('Close logo.png').click();
    await expect(app.button('Choose from Files')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Queue' })).toHaveCount(0);

    await app.button('Undo').click();
    expect(await app.shownSize()).toEqual([900, 1200]);
    await expect(page.getByText('0 of 1 saved')).toBeVisible();
});

test('a slider drag is one step to undo and redo, and shows the thirds grid', async ({
    app,
    page,
}) => {
    await app.open(samplePath('logo.png'));
    const { x, y, width, height } = await app.slider('Straighten').boundingBox();
    await app.drag([x + width / 2, y + height / 2], [x + width, y + height / 2]);
    await expect(app.field('Straighten value')).toHaveValue('45°');
    await expect(page.getByTestId('thirds-grid')).toBeVisible();

    await page.keyboard.press('Control+z');
    await expect(app.field('Straighten value')).toHaveValue('0°');
    await expect(app.button('Undo')).toBeDisabled();
    await app.button('Redo').click();
    await app.slider('Straighten').press('ArrowLeft');
    await expect(app.field('Straighten value')).toHaveValue('44.9°');
});

test('a number out of range is rejected beside its field and changes nothing', async ({
    app,
    page,
}) => {
    await app.open(samplePath('logo.png'));
    await app.field('Straighten value').selectText();
    await page.keyboard.type('460');
    await expect(page.getByRole('alert')).toHaveText(/Enter a number from -45 to 45/);
    expect(await app.shownSize()).toEqual([1200, 900]);
    await app.type('Straighten value', '２,５ °');
    await expect(app.field('Straighten value')).toHaveValue('2.5°');
});

test('a number field keeps the digits typed while timers are delayed', async ({ app, page }) => {
    await page.clock.install();
    await app.open(samplePath('logo.png'));
    // A busy browser delivers key events before timers that are already due.
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.field('Straighten value').click();
    await page.keyboard.type('1');
    await page.clock.runFor(1);
    await page.keyboard.type('2');
    await expect(app.field('Straighten value')).toHaveValue('12');
});

test('zooming in by wheel shows the true pixels of a large picture', async ({ app, page }) => {
    const checks = bitmapOf(2000, 1500, (x, y) => ((x + y) % 2 ? [0, 0, 0] : [255, 255, 255]));
    await app.open(fileOf('checks.png', checks));
    const [x, y] = await app.pointAt(600, 500);
    const pureShare = async () => {
        const { data } = await onScreen(page, { x, y, width: 60, height: 60 });
        return data.filter((byte, at) => at % 4 === 0 && (byte < 20 || byte > 235)).length / 3600;
    };
    expect(await pureShare()).toBe(0);
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -2000);
    await expect.poll(pureShare).toBeGreaterThan(0.7);

    await zoomLevel(page).click();
    await expect(zoomLevel(page)).toHaveText('100%');
    const before = await app.preview.boundingBox();
    await app.drag([x, y], [x - 80, y]);
    await expect.poll(async () => (await app.preview.boundingBox()).x).toBeLessThan(before.x - 40);
    await app.button('Zoom in').click();
    await expect(zoomLevel(page)).toHaveText('150%');
});

test('holding Compare shows the original, and the result can lie on black or white', async ({
    app,
    page,
}) => {
    await app.open(
        fileOf(
            'clear.png',
            bitmapOf(40, 20, (x) => [255, 0, 0, x < 4 ? 255 : 0]),
        ),
    );
    await app.button('Rotate left').click();
    await app.toggle('Compare with the original').hover();
    await page.mouse.down();
    await expect.poll(app.shownSize).toEqual([40, 20]);
    await page.mouse.up();
    await expect.poll(app.shownSize).toEqual([20, 40]);

    const [x, y] = await app.pointAt(10, 20);
    for (const [name, level] of [
        ['black', 0],
        ['white', 255],
    ]) {
        await app.button(`View on ${name}`).click();
        const seen = await onScreen(page, { x, y, width: 1, height: 1 });
        expect(pixelAt(seen, 0, 0)).toEqual([level, level, level, 255]);
    }
});

test('a press on Compare shows the original until the next edit', async ({ app }) => {
    await app.open(samplePath('logo.png'));
    await app.toggle('Compare with the original').press('Space');
    await expect(app.toggle('Compare with the original')).toBeChecked();
    await app.button('Rotate left').click();
    await expect.poll(app.shownSize).toEqual([900, 1200]);
});

test('shortcuts are listed, and move through the queue and zoom', async ({ app, page }) => {
    await app.open(samplePath('logo.png'), samplePath('character.png'));
    await page.keyboard.press('n');
    await expect(app.preview).toHaveAccessibleName('Preview of logo.png');
    await app.settled();
    await page.keyboard.press('a');
    await expect(zoomLevel(page)).toHaveText('100%');
    await page.keyboard.press('+');
    await expect(zoomLevel(page)).toHaveText('150%');
    await app.button('Keyboard shortcuts').click();
    await expect(page.getByRole('dialog')).toContainText('Next picture');
});

test.describe('on a phone', () => {
    test.use(SCREENS.phone);

    test('the queue opens from the header, and two fingers zoom', async ({ app, page }) => {
        await app.open(samplePath('logo.png'), samplePath('character.png'));
        await page.getByRole('button', { name: '1 of 2 · 0 saved' }).tap();
        await page.getByRole('button', { name: /^logo.png/ }).tap();
        await expect(app.preview).toHaveAccessibleName('Preview of logo.png');

        const [x, y] = await app.pointAt(600, 450);
        const fitted = await app.preview.boundingBox();
        const touch = await createTouchScreen(page);
        await touch('touchStart', [x - 30, y], [x + 30, y]);
        for (let spread = 40; spread <= 130; spread += 10) {
            await touch('touchMove', [x - spread, y], [x + spread, y]);
        }
        await touch('touchEnd');
        await expect
            .poll(async () => (await app.preview.boundingBox()).width)
            .toBeGreaterThan(2 * fitted.width);
    });
});
