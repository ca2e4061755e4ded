import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { difference, drawShapes, sharpOf } from '../support/pictures.js';

const SIDE = 64;
const SHAPES = `<rect width="100%" height="100%" fill="#C83C28"/>
    <rect width="50%" height="25%" fill="#28A050"/><circle cx="80%" cy="70%" r="200" fill="#2850C8"/>`;

/** Runs in the page. Records every preview frame, scaled to `side` × `side`. */
function recordFrames(side) {
    window.shownFrames = [];
    function onLoad({ target }) {
        if (!target.closest?.('[aria-label^="Preview of"]')) return;
        const context = new OffscreenCanvas(side, side).getContext('2d');
        context.imageSmoothingQuality = 'high';
        context.drawImage(target, 0, 0, side, side);
        const data = [...context.getImageData(0, 0, side, side).data];
        window.shownFrames.push({ width: side, height: side, data });
    }
    document.addEventListener('load', onLoad, true);
}

// The first draft of a large JPEG comes from a reduced decode, and the final frame from a full one.
for (const [description, addMetadata] of Object.entries({
    'an orientation': (image) => image.withMetadata({ orientation: 7 }),
    'a Display P3 profile': (image) => image.withIccProfile('p3'),
})) {
    test(`the first draft of a JPEG with ${description} matches the final preview`, async ({
        app,
        page,
    }) => {
        const image = sharpOf(await drawShapes(1803, 1201, SHAPES));
        await page.evaluate(recordFrames, SIDE);
        await app.open(fileOf('photo.jpg', await addMetadata(image).jpeg().toBuffer()));

        const frames = await page.evaluate(() => window.shownFrames);
        expect(frames.length).toBeGreaterThan(1);
        expect(difference(frames[0], frames.at(-1)).overall).toBeLessThan(1);
    });
}
