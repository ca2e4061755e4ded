import { expect, test } from '../support/browserTest.js';
import differenceAtScale from '../support/differenceAtScale.js';
import { fileOf, samplePath } from '../support/driveApp.js';
import { svgOf } from '../support/pictureFiles.js';
import { bitmapOf, decodeWithSharp, drawShapes, pixelAt, sizeOf } from '../support/pictures.js';
import { boundsWhere, isMostly, pixelsWhere } from '../support/pixelSearch.js';

const plain = (width, height, color) => bitmapOf(width, height, () => color);

test('a cut-out with shadow blur 20 has the same size with Trim off and on', async ({ app }) => {
    await app.open(samplePath('logo.png'));
    const opened = await app.shownSize();
    await app.stage('Background');
    await app.radio('Auto').click();
    await app.stage('Stylize');
    await app.toggle('Shadow').click();
    await expect(app.field('Blur value')).toHaveValue('20');
    const untrimmed = await app.shownSize();
    expect(untrimmed).not.toEqual(opened);

    await app.stage('Trim/Transform');
    await app.toggle('Auto-trim').click();
    expect(await app.shownSize()).toEqual(untrimmed);
    expect(sizeOf(await app.savedPixels())).toEqual(untrimmed);
});

test('backdrop blur offers the cut-out that it needs, and shows no halo', async ({ app }) => {
    const shapes =
        '<rect width="600" height="400"/><circle cx="300" cy="200" r="100" fill="white"/>';
    await app.open(fileOf('moon.png', await drawShapes(600, 400, shapes)));
    await app.stage('Backdrop');
    await app.toggle('Blur').click();
    await app.button('Cut out the subject').click();
    await expect(app.radio('Auto')).toBeChecked();

    const isWrong = ([red, , , alpha], x, y) =>
        alpha < 255 || (red > 0 && Math.hypot(x - 300, y - 200) > 103);
    expect(pixelsWhere(await app.savedPixels(), isWrong).slice(0, 3)).toEqual([]);
});

test('chosen pictures become the backdrop and the watermark', async ({ app, page }) => {
    await app.open(fileOf('green.png', plain(160, 100, [0, 255, 0])));
    await app.stage('Backdrop');
    await app.type('All sides value', 10);
    await app.toggle('Set each side').click();
    await app.type('Left value', 30);
    await app.radio('Image').click();
    await app.chooseWith(app.button('Choose an image'), [fileOf('notes.png', 'not a picture')]);
    await expect(page.getByText("Couldn't open notes.png")).toBeVisible();
    await app.chooseWith(app.button('Choose an image'), [
        fileOf('blue.png', plain(9, 9, [0, 0, 255])),
    ]);
    await app.button('Change the image').waitFor();

    await app.stage('Text');
    await app.radio('Image').click();
    await app.chooseWith(app.button('Choose an image'), [
        fileOf('red.png', plain(500, 200, [255, 0, 0])),
    ]);
    await app.type('Opacity value', 100);
    await app.radio('Top right').click();

    const saved = await app.savedPixels();
    expect([0, 1, 2].map((channel) => boundsWhere(saved, isMostly(channel)))).toEqual([
        { x: 126, y: 24, width: 50, height: 20 },
        { x: 30, y: 10, width: 160, height: 100 },
        { x: 0, y: 0, width: 200, height: 120 },
    ]);
    expect(pixelAt(saved, 0, 0)).toEqual([0, 0, 255, 255]);
});

test('a small SVG stays sharp as a large watermark', async ({ app }) => {
    await app.open(fileOf('white.png', plain(1000, 1000, [255, 255, 255])));
    await app.stage('Text');
    await app.radio('Image').click();
    const logo = svgOf('width="20" height="20"', '<rect width="10" height="20"/>');
    await app.chooseWith(app.button('Choose an image'), [fileOf('logo.svg', logo)]);
    await app.type('Opacity value', 100);
    await app.type('Watermark size value', 100);

    const saved = await app.savedPixels();
    expect([497, 502].map((x) => pixelAt(saved, x, 500)[0])).toEqual([0, 255]);
});

test('a typed margin may lie beyond the end of its slider', async ({ app }) => {
    await app.open(fileOf('green.png', plain(160, 100, [0, 255, 0])));
    await app.stage('Backdrop');
    await app.type('All sides value', 300);
    expect(await app.shownSize()).toEqual([760, 700]);
});

/** In the page: keeps each frame that the preview loads from now on, as PNG in base 64. */
function recordFrames(preview) {
    const frames = [];
    function record({ target }) {
        const size = { width: target.naturalWidth, height: target.naturalHeight };
        const canvas = Object.assign(document.createElement('canvas'), size);
        canvas.getContext('2d').drawImage(target, 0, 0);
        frames.push(canvas.toDataURL().split(',')[1]);
    }
    preview.addEventListener('load', record, true);
    return frames;
}

async function openSticker(app) {
    await app.open(samplePath('product.jpg'));
    await app.stage('Background');
    await app.radio('Auto').click();
    await app.stage('Stylize');
    await app.toggle('Outline').click();
}

/** How the draft and the final preview that follow a change differ from the saved file. */
async function previewsAfter(app, change) {
    await app.settled();
    const recorded = await app.preview.evaluateHandle(recordFrames);
    await change();
    await app.settled();
    const frames = await recorded.jsonValue();
    const saved = await app.savedPixels();
    const compare = async (frame) =>
        differenceAtScale(await decodeWithSharp(Buffer.from(frame, 'base64')), saved);
    const [draft, final] = await Promise.all(frames.map(compare));
    return { draft, final };
}

function expectAMatch({ overall, worstBlock }) {
    expect(overall).toBeLessThan(2);
    expect(worstBlock).toBeLessThan(8);
}

test('the preview of a sticker matches the saved file, and its draft is close', async ({ app }) => {
    await openSticker(app);
    const { draft, final } = await previewsAfter(app, () => app.toggle('Shadow').click());
    expectAMatch(final);
    // This draft is enlarged from fewer pixels, so its edges are softer than the file's.
    expect(draft.overall).toBeLessThan(2);
});

test('draft and preview of text on a gradient match the saved file', async ({ app }) => {
    await openSticker(app);
    await app.stage('Backdrop');
    await app.radio('Gradient').click();
    await app.stage('Text');
    await app.field('Watermark text').fill('© Grove');
    const previews = await previewsAfter(app, () =>
        app.field('Title').fill('Fresh from the grove'),
    );
    Object.values(previews).forEach(expectAMatch);
});

test('draft and preview of a frame over a blurred background match the saved file', async ({
    app,
}) => {
    await openSticker(app);
    await app.stage('Backdrop');
    await app.toggle('Blur').click();
    await app.stage('Resize/Canvas');
    const previews = await previewsAfter(app, () => app.toggle('Fit to frame').click());
    Object.values(previews).forEach(expectAMatch);
});
