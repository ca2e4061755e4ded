import { randomBytes } from 'node:crypto';
import times from 'lodash/times.js';
import sharp from 'sharp';
import { expect, test } from '../support/browserTest.js';
import { SCREENS } from '../support/chromium.js';
import { test as diskTest } from '../support/diskTest.js';
import { fileOf } from '../support/driveApp.js';
import { presetFile, zipFrom } from '../support/driveBatch.js';
import { decodeWithSharp, drawShapes, pixelAt } from '../support/pictures.js';

const onGray = (shapes) =>
    drawShapes(300, 200, `<rect width="300" height="200" fill="#ccc"/>${shapes}`);
const box = (color = 'red', width = 160, height = 80) =>
    onGray(`<rect x="40" y="30" width="${width}" height="${height}" fill="${color}"/>`);

const tilesOf = (page) =>
    page.getByRole('region', { name: 'Results' }).getByRole('button', { name: /\.(png|jpg)/ });

async function saveAllWithTemplate({ app, page }, name) {
    await app.button('Presets').click();
    await page.getByRole('group', { name }).getByRole('button', { name: 'Apply to all' }).click();
    await app.button('Save all').click();
}

test('the marketplace template saves all that opens, and names the rest', async ({ app, page }) => {
    await app.open(
        fileOf('a.jpg', await box('red')),
        fileOf('a.png', await box('blue', 50, 150)),
        fileOf('broken.jpg', 'no picture'),
    );
    await saveAllWithTemplate({ app, page }, 'Marketplace photo');
    const files = await zipFrom(app, app.button('Save 2 files'));

    expect(Object.keys(files).sort()).toEqual(['a-2.jpg', 'a.jpg']);
    for (const [name, longSide] of Object.entries({ 'a.jpg': 'width', 'a-2.jpg': 'height' })) {
        expect(await sharp(files[name]).metadata()).toMatchObject({
            format: 'jpeg',
            width: 2000,
            height: 2000,
        });
        expect(pixelAt(await decodeWithSharp(files[name]), 20, 20)).toEqual([255, 255, 255, 255]);
        const subject = await sharp(files[name])
            .trim({ threshold: 40 })
            .toBuffer({ resolveWithObject: true });
        expect(subject.info[longSide] / 2000).toBeCloseTo(0.85, 2);
    }
    const summary = page.getByRole('dialog');
    await expect(summary).toContainText('Saved 2 files');
    await expect(summary).toContainText("Couldn't open broken.jpg");
    await app.button('Retry').click();
    await expect(summary).toContainText('Nothing was saved');
    await app.button('Close').click();
    await app.button('Done').click();
    await expect(app.button('Choose from Files')).toBeVisible();
});

test('a doubtful result comes first, and is put right by a touch-up', async ({ app, page }) => {
    await app.open(
        fileOf('a.png', await box()),
        fileOf('faint.png', await box('#bbb')),
        presetFile({ bg: { mode: 'auto' } }),
    );
    await app.button('Save all').click();
    await expect(tilesOf(page)).toHaveText([/faint\.png.*Nothing is left/, /a\.png.*Ready/]);
    await app.field('File names').fill('{number}-{name}-{size}');
    await expect(page.getByText('Example: 01-a-300x200.png')).toBeVisible();

    await tilesOf(page).first().click();
    await expect(page.getByRole('tab', { name: 'Background', selected: true })).toBeVisible();
    await app.type('Tolerance value', 2);
    await app.button('Done').click();
    await expect(tilesOf(page).first()).not.toContainText('Nothing is left');
    const files = await zipFrom(app, app.button('Save 2 files'));
    const faint = await decodeWithSharp(files['02-faint-300x200.png']);
    expect(pixelAt(faint, 100, 60)).toEqual([187, 187, 187, 255]);
});

test.describe('a flagged cut-out', () => {
    test.beforeEach(async ({ app, page }) => {
        const onTwoColors = await onGray(
            '<rect y="110" width="300" height="90" fill="#8a6"/><circle cx="150" cy="100" r="50" fill="red"/>',
        );
        await app.open(
            fileOf('plain.png', await box()),
            fileOf('uneven.png', onTwoColors),
            presetFile({ bg: { mode: 'auto' } }),
        );
        await expect(app.button('uneven.png Check result')).toBeVisible();
        await app.button('Save all').click();
        await expect(tilesOf(page)).toHaveText([/Uneven background/, /Ready/]);
        await app.button('Fix or skip').click();
    });

    test('can be left out of the batch', async ({ app, page }) => {
        const saved = await app.downloadFrom(app.button('Save only the 1 picture without a flag'));
        expect(saved.name).toBe('plain.png');
        await expect(page.getByRole('dialog', { name: 'Saved 1 file' })).toContainText(
            '1 picture is left',
        );
    });

    test('can be cut again with Box', async ({ app }) => {
        await app.button('Try Box on 1 flagged cut-out').click();
        await expect(app.button('Fix or skip')).toBeHidden();
        const files = await zipFrom(app, app.button('Save 2 files'));
        const pixels = await decodeWithSharp(files['uneven.png']);
        const alphas = [20, 100, 180].map((y) => pixelAt(pixels, 150, y)[3]);
        expect(alphas).toEqual([0, 255, 0]);
    });
});

diskTest('a batch into a folder replaces no file', async ({ app, page, disk }) => {
    await disk.write('A.png', 'existing');
    await disk.answerPickersWith(disk.folder);
    await app.open(fileOf('a.png', await box()), fileOf('b.png', await box()));
    await app.button('Save all').click();
    await app.radio('Folder').click();
    await app.button('Save 2 files').click();
    await expect(page.getByRole('dialog')).toContainText('Look in the folder Pictures.');
    expect(await disk.list()).toEqual(['A.png', 'a-2.png', 'b.png']);
    expect(String(await disk.read('A.png'))).toBe('existing');
});

test('flattening is asked about once, and SVG is on offer', async ({ app, page }) => {
    const picture = await box();
    const files = times(9, (at) => fileOf(`${at}.png`, picture));
    await app.open(...files, presetFile({ bg: { mode: 'auto' }, output: { format: 'jpeg' } }));
    await app.button('Save all').click();
    await app.button('Save 9 files').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
    await app.button('Save 9 files').click();
    expect(Object.keys(await zipFrom(app, app.button('Continue')))).toHaveLength(9);

    await app.button('Close').click();
    await app.radio('SVG').click();
    const traced = await zipFrom(app, app.button('Save all again'));
    expect(pixelAt(await decodeWithSharp(traced['8.svg']), 100, 60)).toEqual([255, 0, 0, 255]);
});

test('a full disk ends the ZIP early, with whole files in it', async ({ app, page, baseURL }) => {
    const noise = await fileOf('', { width: 256, height: 256, data: randomBytes(256 * 256 * 4) });
    await app.open(...times(8, (at) => ({ ...noise, name: `${at}.png` })));
    const protocol = await page.context().newCDPSession(page);
    const quotaSize = Math.round(noise.buffer.length * 3.5);
    await protocol.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });

    await app.button('Save all').click();
    const files = Object.values(await zipFrom(app, app.button('Save 8 files')));
    expect(files).toHaveLength(3);
    for (const bytes of files) await sharp(bytes).raw().toBuffer();
    await expect(page.getByRole('dialog')).toContainText("There isn't enough free space");
    await expect(page.getByRole('dialog')).toContainText('5 pictures are left');
});

test.describe('on a phone', () => {
    test.use(SCREENS.phone);

    test('Cancel delivers whole files, and a second run does the rest', async ({ app, page }) => {
        // With two cores, and Cancel pressed from inside the page, no machine finishes first.
        await page.addInitScript(() =>
            Object.defineProperty(navigator, 'hardwareConcurrency', { value: 2 }),
        );
        await page.reload();
        const picture = await fileOf('', await box());
        const names = times(20, (at) => `${at}.jpg`);
        await app.open(
            ...names.map((name) => ({ ...picture, name })),
            presetFile({ resize: { on: true, w: 4500, h: 3000 }, output: { format: 'jpeg' } }),
        );
        await app.button('More actions').click();
        await app.button('Save all').click();

        // Runs in the page, so that the batch cannot finish while Playwright looks for Cancel.
        const startAndCancel = () =>
            app.button('Save 20 files').evaluate(async (saveButton) => {
                const isCancelAfterProgress = ({ textContent, parentNode }) =>
                    textContent.endsWith('Cancel') &&
                    /\b[1-9]\d* of 20 done/.test(parentNode.textContent);
                const findCancelButton = () =>
                    [...document.querySelectorAll('[role=button]')].find(isCancelAfterProgress);
                saveButton.click();
                while (!findCancelButton()) await new Promise(requestAnimationFrame);
                findCancelButton().click();
            });
        const first = await zipFrom(app, { click: startAndCancel });
        for (const bytes of Object.values(first)) await sharp(bytes).resize(8).toBuffer();
        const left = names.length - Object.keys(first).length;
        await expect(page.getByRole('dialog')).toContainText(`${left} pictures are left`);

        await app.button('Close').click();
        const second = await zipFrom(app, app.button(`Save ${left} files`));
        expect([...Object.keys(first), ...Object.keys(second)].sort()).toEqual(names.sort());
    });
});
