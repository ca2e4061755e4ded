import { expect, test } from '../support/browserTest.js';
import { SCREENS } from '../support/chromium.js';
import { samplePath } from '../support/driveApp.js';

/** Runs in the page. Records the `behavior` of every programmatic scroll. */
function recordScrollBehaviors() {
    const { scroll } = Element.prototype;
    window.scrollBehaviors = new Set();
    Element.prototype.scroll = function (options) {
        window.scrollBehaviors.add(options.behavior);
        scroll.call(this, options);
    };
}

for (const [reducedMotion, expected] of [
    ['no-preference', 'smooth'],
    ['reduce', 'auto'],
]) {
    test.describe(`prefers-reduced-motion: ${reducedMotion}`, () => {
        test.use({ ...SCREENS.phone, contextOptions: { reducedMotion } });

        test(`the stage strip scrolls with behavior ${expected}`, async ({ app, page }) => {
            await app.open(samplePath('logo.png'));
            await page.evaluate(recordScrollBehaviors);
            await page.keyboard.press('7');
            await expect(page.getByRole('tab', { name: 'Vectorize' })).toBeInViewport();
            expect(await page.evaluate(() => [...window.scrollBehaviors])).toEqual([expected]);
        });
    });
}
