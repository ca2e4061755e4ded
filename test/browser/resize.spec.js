import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { bitmapOf, pixelAt, sharpOf, sizeOf } from '../support/pictures.js';
import { boundsWhere, isVisible } from '../support/pixelSearch.js';

async function openResize(app, picture = bitmapOf(1000, 500, () => [200, 30, 90])) {
    await app.open(fileOf('picture.png', picture));
    await app.stage('Resize/Canvas');
    await app.toggle('Resize').click();
}

test('with the aspect lock on, a width of 400 makes 1000×500 200 high', async ({ app, page }) => {
    await openResize(app);
    await expect(app.toggle('Aspect lock')).toBeChecked();
    await expect(app.field('Height')).toHaveValue('500 px');
    await app.type('Width', 400);
    await expect(app.field('Height')).toHaveValue('200 px');

    for (const outside of [0, 16385]) {
        await app.type('Width', outside);
        await expect(page.getByRole('alert')).toContainText('16384');
    }
    expect(sizeOf(await app.savedPixels())).toEqual([400, 200]);
});

test('a typed width survives switching Resize off and on', async ({ app }) => {
    await openResize(app);
    await app.type('Width', 400);
    await app.toggle('Resize').click();
    await app.toggle('Resize').click();
    await expect(app.field('Width')).toHaveValue('400 px');
});

test('a percentage is not taken for a width in pixels', async ({ app, page }) => {
    await openResize(app);
    await app.type('Width', '50%');
    await expect(page.getByRole('alert')).toContainText('Enter a value like 1000 px');
});

test('an absolute canvas starts from the resized picture and keeps a ratio', async ({ app }) => {
    await openResize(app);
    await app.type('Height', 100);
    await app.toggle('Canvas').click();
    await app.radio('Absolute (px)').click();
    await expect(app.field('Canvas width')).toHaveValue('200 px');
    await app.toggle('Fixed ratio').click();
    await app.type('Ratio', '2:3');
    await app.radio('Bottom center').click();

    const saved = await app.savedPixels();
    expect(sizeOf(saved)).toEqual([200, 300]);
    expect(boundsWhere(saved, isVisible)).toEqual({ x: 0, y: 200, width: 200, height: 100 });
});

test('a result that is too large says how to shrink it, and Resize does', async ({ app, page }) => {
    await app.open(
        fileOf(
            'strip.png',
            bitmapOf(16380, 4, () => [0, 0, 0]),
        ),
    );
    await app.stage('Backdrop');
    await app.type('All sides value', 10);
    await expect(page.getByText(/16400 × 24 px.*Resize\/Canvas/)).toBeVisible();
    await app.stage('Resize/Canvas');
    await app.toggle('Resize').click();
    expect(await app.shownSize()).toEqual([16384, 24]);
});

test('solid white beside clear black, halved, is white at half alpha', async ({ app }) => {
    await openResize(
        app,
        bitmapOf(16, 16, (x) => (x % 2 ? [0, 0, 0, 0] : [255, 255, 255])),
    );
    await app.type('Width', 8);
    const [red, green, blue, alpha] = pixelAt(await app.savedPixels(), 4, 4);
    expect([red, green, blue]).toEqual([255, 255, 255]);
    expect(Math.abs(alpha - 127.5)).toBeLessThan(1);
});

for (const [width, height] of [
    [370, 148],
    [260, 104],
    [130, 400],
]) {
    test(`stripes about one output pixel apart fade to under a tenth at ${width}×${height}`, async ({
        app,
    }) => {
        // Point sampling would turn these into ten broad bands at full contrast.
        const levelAt = (x) => 127.5 * (1 + Math.sin((2 * Math.PI * x * (width + 10)) / 1000));
        await openResize(
            app,
            bitmapOf(1000, 400, (x) => [levelAt(x), 0, 0]),
        );
        await app.toggle('Aspect lock').click();
        await app.type('Width', width);
        await app.type('Height', height);
        const [{ stdev }] = (await sharpOf(await app.savedPixels()).stats()).channels;
        expect(stdev / (127.5 * Math.SQRT1_2)).toBeLessThan(0.1);
    });
}
