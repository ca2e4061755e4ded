import times from 'lodash/times.js';
import { expect, test } from '../support/browserTest.js';
import { SCREENS } from '../support/chromium.js';
import { fileOf } from '../support/driveApp.js';
import { bitmapOf } from '../support/pictures.js';

const findRow = (page, index) =>
    page.getByRole('region', { name: 'Queue' }).getByRole('button', { name: `photo-${index}.png` });

async function openQueue(app, count) {
    const file = await fileOf(
        '',
        bitmapOf(8, 8, () => [255, 0, 0]),
    );
    await app.open(...times(count, (index) => ({ ...file, name: `photo-${index}.png` })));
}

async function selectByKeyboard(page, index) {
    for (let step = 0; step < index; step++) await page.keyboard.press('n');
}

test('the list shows the open item on desktop, tablet and phone', async ({ app, page }) => {
    await openQueue(app, 60);
    await selectByKeyboard(page, 25);
    await expect(findRow(page, 25)).toBeInViewport({ ratio: 1 });

    await page.setViewportSize(SCREENS.tablet.viewport);
    await expect(app.button('Review all')).toBeHidden();
    await expect(findRow(page, 25)).toBeInViewport({ ratio: 0.99 });

    await page.setViewportSize(SCREENS.phone.viewport);
    await page.getByRole('button', { name: '26 of 60' }).click();
    await expect(findRow(page, 25)).toBeInViewport({ ratio: 0.99 });
    await expect(findRow(page, 25).locator('img[src^="blob:"]')).toBeVisible();
});

test('closing all pictures is undone with the same item open', async ({ app, page }) => {
    await openQueue(app, 3);
    await findRow(page, 1).click();
    await app.button('Close all pictures').click();
    await expect(app.button('Choose from Files')).toBeVisible();
    await app.button('Undo').click();
    await expect(app.button('Close photo-1.png')).toBeVisible();
    await expect(page.getByText('0 of 3 saved')).toBeVisible();
});
