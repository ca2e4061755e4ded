import { mkdir, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '../support/browserTest.js';
import { PHOTO } from '../support/pictureFiles.js';
import { pngOf } from '../support/pictures.js';

const pathOf = (name) => test.info().outputPath(name);

/** Writes pictures, or the given content, into the test's own folder. */
async function writeFiles(names, content) {
    const bytes = content ?? (await pngOf(PHOTO));
    for (const file of names.map(pathOf)) {
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, bytes);
    }
    return names.map(pathOf);
}

for (const hasHandles of [true, false]) {
    test(`a dropped folder gives its pictures in natural order, ${hasHandles ? 'with' : 'without'} file handles`, async ({
        app,
        page,
    }) => {
        if (!hasHandles)
            await page.evaluate(() => delete DataTransferItem.prototype.getAsFileSystemHandle);
        await writeFiles(['shoot/item10.png', 'shoot/more/item2.PNG', 'shoot/item3']);
        await writeFiles(['shoot/._item10.png', 'shoot/.cache/item4.png']);
        await writeFiles(['shoot/notes.txt', 'shoot/more/item2.json'], '{}');
        await app.drop(pathOf('shoot'), ...(await writeFiles(['item9.png'])));

        await expect(
            page.getByText('Skipped 4 files that are hidden or not pictures.'),
        ).toBeVisible();
        await expect(page.getByRole('main').getByText(/^item\d/)).toHaveText([
            'item2.PNG',
            'item3',
            'item9.png',
            'item10.png',
        ]);
        expect(await app.shownSize()).toEqual([64, 48]);
    });
}

test('a dropped folder includes the files that Chromium gives no handle for', async ({
    app,
    page,
}) => {
    await writeFiles(['chat/\u200eWhatsApp Image.png', 'chat/~draft.png', 'chat/~old/a.png']);
    await app.drop(pathOf('chat'));
    await expect(page.getByText('0 of 3 saved')).toBeVisible();
    expect(await app.shownSize()).toEqual([64, 48]);
});

test('a drop of hundreds of files opens the first and queues them all', async ({ app, page }) => {
    const names = Array.from({ length: 300 }, (_, index) => `item${300 - index}.png`);
    await app.drop(...(await writeFiles(names)));
    await expect(app.preview).toHaveAccessibleName('Preview of item1.png');
    await expect(page.getByText('0 of 300 saved')).toBeVisible();
});

test('files beyond the 5,000th are left out and counted', async ({ app, page }) => {
    await page.evaluate(
        (bytes) => {
            const clipboardData = new DataTransfer();
            const file = new File([new Uint8Array(bytes)], 'a.png');
            for (let count = 0; count < 5002; count++) clipboardData.items.add(file);
            window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
        },
        [...(await pngOf(PHOTO))],
    );
    await expect(page.getByRole('alert')).toContainText('2 were left out');
    expect(await app.shownSize()).toEqual([64, 48]);
});

test('a file over 1 GB is refused unread', async ({ app, page }) => {
    const [file] = await writeFiles(['huge.png']);
    await truncate(file, 2 ** 30 + 1);
    await app.drop(file);
    await expect(page.getByRole('alert')).toContainText('The file is larger than 1 GB.');
    await truncate(file);
});

test('a pasted picture opens', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(
        (bytes) => {
            const blob = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
            return navigator.clipboard.write([new ClipboardItem({ 'image/png': blob })]);
        },
        [...(await pngOf(PHOTO))],
    );
    await page.keyboard.press('ControlOrMeta+V');
    expect(await app.shownSize()).toEqual([64, 48]);
});
