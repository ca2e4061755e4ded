import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { bitmapOf } from '../support/pictures.js';

const picture = bitmapOf(200, 100, (x, y) => [x, y, 90]);

const getAnnouncements = (page) => page.evaluate(() => window.announcements);

test.beforeEach(async ({ app, page }) => {
    await page.evaluate(() => {
        window.announcements = [];
        document.ariaNotify = (text) => window.announcements.push(text);
    });
    await app.open(fileOf('ramp.png', picture));
});

test('the size that an edit produces is announced', async ({ app, page }) => {
    await app.button('Rotate right').click();
    await expect.poll(() => getAnnouncements(page)).toContain('100 × 200 px');
});

test('a finished save is announced', async ({ app, page }) => {
    await app.save();
    await expect.poll(() => getAnnouncements(page)).toContain('Saved ramp.png');
});
