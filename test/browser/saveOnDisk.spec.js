import { rm } from 'node:fs/promises';
import { expect } from '../support/browserTest.js';
import { cameraFile, grain, tagsOf } from '../support/cameraFiles.js';
import { test } from '../support/diskTest.js';
import { fileOf } from '../support/driveApp.js';
import inWorkers from '../support/inWorkers.js';
import { decodeWithSharp, pngOf, sharpOf, sizeOf } from '../support/pictures.js';

const TURNED = [20, 30];
const original = () => pngOf(grain(30, 20));
const sizeIn = async (bytes) => sizeOf(await decodeWithSharp(await bytes));

const privateCopies = (page) =>
    page.evaluate(async () => {
        const names = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
        return names.filter((name) => name.startsWith('original-')).length;
    });

async function turnAndGoToSave(app) {
    await app.settled();
    await app.button('Rotate right').click();
    await app.button('Save').click();
}

async function overwriteFirstOfTwo({ app, page, disk }) {
    await disk.write('a.jpg', cameraFile('jpeg'));
    await disk.write('b.png', original());
    await app.drop(disk.pathOf('a.jpg'), disk.pathOf('b.png'));
    await turnAndGoToSave(app);
    await app.button('Save Over Original').click();
    await page.getByText('1 of 2 saved').waitFor();
    await page.getByRole('button', { name: /^a\.jpg/ }).click();
}

test('an original is replaced in its own format, never edited twice, and can be restored', async ({
    app,
    page,
    disk,
}) => {
    async function overwriteAgain() {
        await app.button('Save').click();
        await app.button('Save Over Original').click();
        await page.getByRole('img', { name: 'Preview of b.png' }).waitFor();
        await page.getByRole('button', { name: /^a\.jpg/ }).click();
        return disk.read('a.jpg');
    }
    await overwriteFirstOfTwo({ app, page, disk });
    const first = await disk.read('a.jpg');
    expect(await sizeIn(first)).toEqual([48, 32]);
    expect(tagsOf(first)).toMatchObject({
        file: { FileType: { value: 'jpeg' } },
        gps: { Latitude: 38.72 },
    });

    expect(await overwriteAgain()).toEqual(first);
    await app.button('Undo').click();
    expect(await sizeIn(overwriteAgain())).toEqual([32, 48]);
    expect(await disk.list()).toEqual(['a.jpg', 'b.png']);
});

test('the only picture can be reopened after All done, and its original restored', async ({
    app,
    page,
    disk,
}) => {
    await disk.write('a.png', original());
    await app.drop(disk.pathOf('a.png'));
    await turnAndGoToSave(app);
    // A toast with an action does not time out while the keyboard is in use.
    await app.button('Save Over Original').press('Enter');
    await app.button('Reopen').click();
    await app.button('Undo').click();
    await app.button('Save').click();
    await app.button('Save Over Original').click();
    await page.getByText('All done').waitFor();
    expect(await decodeWithSharp(await disk.read('a.png'))).toEqual(grain(30, 20));
});

test('a lossless WebP stays lossless when it is overwritten', async ({ app, page, disk }) => {
    const webp = await sharpOf(grain(30, 20)).webp({ lossless: true }).toBuffer();
    await disk.write('a.webp', webp);
    await app.drop(disk.pathOf('a.webp'));
    await turnAndGoToSave(app);
    await app.button('Save Over Original').click();
    await page.getByText('All done').waitFor();
    const expected = await sharpOf(grain(30, 20)).rotate(90).png().toBuffer();
    expect(await decodeWithSharp(await disk.read('a.webp'))).toEqual(
        await decodeWithSharp(expected),
    );
});

test('the private copy lasts as long as its item can come back', async ({ app, page, disk }) => {
    const removed = page.getByRole('status').filter({ hasText: 'Removed a.jpg' });
    await overwriteFirstOfTwo({ app, page, disk });
    await app.button('Close a.jpg').click();
    await removed.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(app.shownSize).toEqual([48, 32]);
    expect(await privateCopies(page)).toBe(1);

    await app.button('Close a.jpg').click();
    await removed.getByRole('button', { name: 'Dismiss' }).click();
    await expect.poll(() => privateCopies(page)).toBe(0);
});

test("a launch removes a closed window's private copies, and no others", async ({
    app,
    page,
    disk,
    context,
}) => {
    await overwriteFirstOfTwo({ app, page, disk });
    const other = await context.newPage();
    await other.goto('/', { waitUntil: 'networkidle' });
    expect(await privateCopies(other)).toBe(1);
    await page.close();
    await other.reload();
    await expect.poll(() => privateCopies(other)).toBe(0);
});

test('a file that came without a handle is asked for, and no other will do', async ({
    app,
    page,
    disk,
}) => {
    async function overwriteChoosing(name) {
        await disk.answerPickersWith(disk.pathOf(name));
        await app.button('Save Over Original').click();
        await app.button('Choose the file').click();
    }
    await Promise.all(['a.png', 'copy.png'].map((name) => disk.write(name, original())));
    await app.open(disk.pathOf('a.png'));
    await turnAndGoToSave(app);
    await overwriteChoosing('copy.png');
    await expect(page.getByRole('alert')).toContainText("isn't the file that was opened");
    await overwriteChoosing('a.png');
    await page.getByText('All done').waitFor();
    expect(await sizeIn(disk.read('a.png'))).toEqual(TURNED);
    expect(await disk.read('copy.png')).toEqual(await original());
});

test('a wrongly named original gives way to Save As, with the reason', async ({
    app,
    page,
    disk,
}) => {
    await disk.write('a.jpg', original());
    await app.drop(disk.pathOf('a.jpg'));
    await turnAndGoToSave(app);
    await app.button('Save Over Original').click();
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('in the PNG format, but its name says otherwise');
    const { name } = await app.downloadFrom(dialog.getByRole('button', { name: 'Save As PNG' }));
    expect([name, await disk.read('a.jpg')]).toEqual(['a.png', await original()]);
});

/** The first bytes of a write reach the disk, and then it is full. */
function fillDisk() {
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = async function () {
        const real = await createWritable.call(this);
        async function write(bytes) {
            await real.write(bytes.slice(0, 100));
            await real.abort();
            throw new DOMException('No space left', 'QuotaExceededError');
        }
        return /\.(png|jpg)$/.test(this.name) ? new WritableStream({ write }) : real;
    };
}

const encodeJpeg = (bitmap) => sharpOf(bitmap).jpeg().toBuffer();

const MISHAPS = {
    'a failing encoder': {
        message: "didn't come out right",
        cause: ({ page }) =>
            inWorkers(page, () => {
                OffscreenCanvas.prototype.convertToBlob = async () => new Blob([]);
            }),
    },
    'a dead worker': {
        message: 'stopped unexpectedly',
        cause: ({ page }) =>
            inWorkers(page, () => {
                OffscreenCanvas.prototype.convertToBlob = () =>
                    new Promise(() => reportError('Died'));
            }),
    },
    'refused permission': { message: "isn't allowed to write", mayWrite: false },
    'a full disk': { message: 'enough free space', cause: ({ page }) => page.evaluate(fillDisk) },
    'no room for the private copy': {
        message: 'enough free space',
        async cause({ page, baseURL }) {
            const protocol = await page.context().newCDPSession(page);
            await protocol.send('Storage.overrideQuotaForOrigin', {
                origin: baseURL,
                quotaSize: 1,
            });
        },
    },
    'a file that changed': {
        message: 'has changed since it was opened',
        cause: ({ disk }) => disk.write('a.jpg', encodeJpeg(grain(9, 9))),
    },
    'a file that is gone': {
        message: 'moved or deleted',
        cause: ({ disk }) => rm(disk.pathOf('a.jpg')),
    },
};

for (const [mishap, { message, cause, mayWrite = true }] of Object.entries(MISHAPS)) {
    test.describe(() => {
        test.use({ mayWrite });
        test(`${mishap} is explained, and costs neither the file nor the edits`, async ({
            app,
            page,
            disk,
            baseURL,
        }) => {
            const contents = async () => Promise.all((await disk.list()).map(disk.read));
            await disk.write('a.jpg', encodeJpeg(grain(30, 20)));
            await app.drop(disk.pathOf('a.jpg'));
            await turnAndGoToSave(app);
            await page.getByText(/^20 × 30 px · /).waitFor();
            await cause?.({ page, disk, baseURL });
            const before = await contents();

            await app.button('Save Over Original').click();
            await expect(page.getByRole('alert')).toContainText(message);
            expect(await contents()).toEqual(before);
            const { bytes } = await app.downloadFrom(app.button('Save As PNG'));
            expect(await sizeIn(bytes)).toEqual(TURNED);
        });
    });
}

test('a folder is chosen once, and no file in it is replaced or left half written', async ({
    app,
    page,
    disk,
}) => {
    async function saveAndWaitFor(text) {
        await app.button('Save As PNG').click();
        await page.getByText(text).waitFor();
    }
    await disk.write('B.PNG', 'Not to be touched');
    await app.open(
        ...['a.jpg', 'a.png', 'b.png', 'c.png'].map((name) => fileOf(name, grain(30, 20))),
    );
    await disk.answerPickersWith(disk.folder);
    await app.button('Save').click();
    await app.radio('Folder').click();
    await saveAndWaitFor('Saved a.png');

    await page.evaluate(() => (window.showDirectoryPicker = null));
    await app.button('Save').click();
    await saveAndWaitFor('Saved a-2.png');
    await app.button('Save').click();
    await saveAndWaitFor('Saved b-2.png');

    await page.evaluate(fillDisk);
    await app.button('Save').click();
    await saveAndWaitFor('enough free space');
    expect(await disk.list()).toEqual(['B.PNG', 'a-2.png', 'a.png', 'b-2.png']);
    expect(String(await disk.read('B.PNG'))).toBe('Not to be touched');
    expect(await decodeWithSharp(await disk.read('b-2.png'))).toEqual(grain(30, 20));
});
