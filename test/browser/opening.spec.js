import sharp from 'sharp';
import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import {
    bmpOf,
    HALF_CLEAR,
    PHOTO,
    photoIn,
    pngClaiming,
    svgOf,
    threePicturesIn,
} from '../support/pictureFiles.js';
import {
    decodeWithSharp,
    difference,
    pixelAt,
    pngOf,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const halfClearIn = (format, options) => sharpOf(HALF_CLEAR).toFormat(format, options);

// sharp mislabels the range of an AVIF's alpha, so decoders agree only on clear and opaque.
const cutOutAvif = () =>
    photoIn('avif', { effort: 0, lossless: true }).extend({ left: 16, background: 'transparent' });

/** Opens files, named in the queue's order, and compares each with what sharp sees in it. */
async function expectAsInSharp(app, makers, levels) {
    const files = await Promise.all(
        Object.entries(makers).map(async ([name, maker]) => fileOf(name, await maker.toBuffer())),
    );
    await app.open(...files);
    for (const { name, buffer } of files) {
        await expect(app.preview).toHaveAccessibleName(`Preview of ${name}`);
        const [ours, theirs] = [await app.savedPixels(), await decodeWithSharp(buffer)];
        expect(sizeOf(ours), name).toEqual(sizeOf(theirs));
        expect(difference(ours, theirs).worstBlock, name).toBeLessThanOrEqual(levels);
    }
}

test('pictures open upright', async ({ app }) => {
    await expectAsInSharp(
        app,
        {
            'a.jpg': photoIn('jpeg').withMetadata({ orientation: 6 }),
            'b.jpg': photoIn('jpeg').withMetadata({ orientation: 7 }),
            'c.png': photoIn('png').withMetadata({ orientation: 3 }),
            'd.webp': halfClearIn('webp').withMetadata({ orientation: 8 }),
            'e.avif': cutOutAvif().withMetadata({ orientation: 5 }),
            'f.jpg': photoIn('jpeg').withMetadata({ orientation: 6 }).withIccProfile('cmyk'),
        },
        1.5,
    );
});

test('color profiles become sRGB', async ({ app }) => {
    await expectAsInSharp(
        app,
        {
            'a.jpg': photoIn('jpeg').withIccProfile('p3'),
            'b.png': halfClearIn('png').withIccProfile('p3'),
            'c.avif': cutOutAvif().withIccProfile('p3'),
            'd.tif': halfClearIn('tiff', { compression: 'lzw' }).withIccProfile('cmyk'),
        },
        1.5,
    );
});

test('half-clear pixels keep every bit, whatever the file is called', async ({ app }) => {
    await expectAsInSharp(
        app,
        {
            'a.jpg': halfClearIn('png'),
            b: halfClearIn('webp', { lossless: true }),
            'c.png': halfClearIn('tiff', { compression: 'deflate' }),
        },
        0,
    );
});

test('BMP and HEIC open, but not a HEIC whose picture is all zeros', async ({ app, page }) => {
    await app.open(fileOf('a.bmp', bmpOf(PHOTO)));
    const heic = await app.save('HEIC');
    await app.open(fileOf(heic.name, heic.bytes));
    expect(heic.name).toBe('a.heic');
    expect(difference(await app.savedPixels(), PHOTO).worstBlock).toBeLessThan(4);

    const unfinished = heic.bytes.fill(0, heic.bytes.indexOf('mdat') + 4);
    await app.chooseWith(app.button('Choose from Files'), [fileOf('b.heic', unfinished)]);
    await expect(page.getByRole('alert')).toContainText('The file is cut short.');
});

test('an SVG is drawn without its scripts and links', async ({ app, page, baseURL }) => {
    const requests = [];
    page.context().on('request', (request) => requests.push(request.url()));
    const shapes = `
        <style>@import url(${baseURL}/linked.css);</style>
        <rect id="left" width="20" height="20" fill="red" />
        <image x="20" width="20" height="20" href="${baseURL}/linked.png" />
        <foreignObject width="1" height="1"><p xmlns="http://www.w3.org/1999/xhtml" /></foreignObject>
        <script>left.setAttribute('fill', 'blue'); fetch('${baseURL}/linked');</script>`;
    await app.open(fileOf('a.svg', svgOf('width="80" viewBox="0 0 40 30"', shapes)));
    await expect(page.getByRole('alert')).toContainText('links to pictures outside the file');

    const saved = await app.savedPixels();
    expect(sizeOf(saved)).toEqual([80, 60]);
    expect(pixelAt(saved, 39, 39)).toEqual([255, 0, 0, 255]);
    expect(pixelAt(saved, 39, 40)).toEqual([0, 0, 0, 0]);
    expect(requests.filter((url) => url.startsWith(`${baseURL}/linked`))).toEqual([]);
});

test('an SVG opens whole without a size, in UTF-16, and after leading whitespace', async ({
    app,
}) => {
    const content = '<rect x="100" width="400" height="320" fill="red"/>';
    const createDeclaredSvg = (encoding) =>
        `<?xml version="1.0" encoding="${encoding}"?>${svgOf('viewBox="0 0 500 320"', content)}`;
    const files = [
        await fileOf('a.svg', svgOf('', content)),
        await fileOf('b.svg', Buffer.from(`\ufeff${createDeclaredSvg('UTF-16')}`, 'utf16le')),
        await fileOf('c.svg', `\n${createDeclaredSvg('UTF-8')}`),
    ];
    await app.open(...files);
    for (const { name } of files) {
        const saved = await app.savedPixels();
        expect(sizeOf(saved), name).toEqual([500, 320]);
        expect(pixelAt(saved, 499, 319), name).toEqual([255, 0, 0, 255]);
    }
});

test('of an animation the first picture opens, and the Editor says so', async ({ app, page }) => {
    await app.open(fileOf('a.gif', await threePicturesIn('gif')));
    const notice = page.getByText('This is picture 1 of 3 in the file.');
    await expect(notice).toBeVisible();
    await app.button('Dismiss').click();
    await expect(notice).toBeHidden();
    expect(difference(await app.savedPixels(), PHOTO).overall).toBeLessThan(5);
});

test('a picture above 50 MP comes with a warning and keeps its size', async ({ app, page }) => {
    const create = { width: 8000, height: 6400, channels: 3, background: 'teal' };
    const jpeg = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
    await app.open(fileOf('large.jpg', jpeg));
    await expect(page.getByRole('alert')).toContainText(
        'This 51 MP picture needs a lot of memory.',
    );
    expect(await app.shownSize()).toEqual([8000, 6400]);
});

test('bad files fail with their cause, and the queue goes on', async ({ app, page }) => {
    const [jpeg, png] = [await photoIn('jpeg').toBuffer(), await pngOf(PHOTO)];
    const bad = [
        ['a.png', [], 'The file is empty.'],
        ['b.jpg', 'Dear customer', 'The file is not a picture'],
        ['c.jpg', jpeg.subarray(0, -60), 'The file is cut short.'],
        ['d.png', await pngClaiming(60000, 60000), 'The picture is 60000 × 60000 px.'],
        ['e.png', Buffer.from(png).fill(7, 200, 600), 'The file is damaged.'],
        ['f.svg', svgOf('', '<g>'), 'The file is damaged.'],
        ['f2.svg', svgOf('', '<rect width="100%" height="9"/>'), "doesn't say how large it is"],
    ];
    await app.open(...bad.map(([name, content]) => fileOf(name, content)), fileOf('g.png', png));
    await expect(app.preview).toHaveAccessibleName('Preview of g.png');

    for (const [name, , cause] of bad) {
        await page.getByText(name, { exact: true }).click();
        // Toasts have a Dismiss button; the item's own notice does not.
        const notice = page
            .getByRole('main')
            .getByRole('alert')
            .filter({ hasNot: app.button('Dismiss') });
        await expect(notice).toContainText(`Couldn't open ${name}`);
        await expect(notice).toContainText(cause);
    }
});
