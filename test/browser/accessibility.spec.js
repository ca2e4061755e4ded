import AxeBuilder from '@axe-core/playwright';
import {
    CONTROLS,
    findBrokenWords,
    findClippedText,
    findLabelMismatches,
    findSmallTargets,
} from '../support/accessibility/pageAudits.js';
import walkScreens, { FILE_NAMES } from '../support/accessibility/walkScreens.js';
import { expect, test } from '../support/browserTest.js';
import { SCREENS } from '../support/chromium.js';

const SMALL_PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true };

const waitForPaint = (page) =>
    page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );

async function findAxeViolations(page) {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        // The app has no frames, so axe needs no second page to merge their results.
        .setLegacyMode()
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Sets the browser's default font size, as its settings page does. */
async function setFontScale(page, fontScale) {
    const protocol = await page.context().newCDPSession(page);
    await protocol.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
    await waitForPaint(page);
}

// Layout that depends on measured sizes settles a few frames after a change, so `audit` is polled.
const expectNoFindings = (audit) => expect.poll(audit).toEqual([]);

async function auditText(page) {
    const findClipped = () => page.evaluate(findClippedText, Object.values(FILE_NAMES));
    await expectNoFindings(findClipped);
    await expectNoFindings(() => page.evaluate(findBrokenWords));
    await expectNoFindings(() => page.evaluate(findLabelMismatches, CONTROLS));
    await setFontScale(page, 2);
    await test.step('at 200%', () => expectNoFindings(findClipped));
    await setFontScale(page, 1);
}

/** Runs `auditScreen` on every screen, panel and dialog. */
const auditAllScreens = (walkOptions, auditScreen) =>
    walkScreens(walkOptions, (screenName) => test.step(screenName, auditScreen));

test.describe.configure({ timeout: 300_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [windowName, windowOptions] of [
    ['desktop', SCREENS.desktop],
    ['360 px', SMALL_PHONE],
]) {
    test.describe(`${windowName}, light`, () => {
        test.use({ ...windowOptions, colorScheme: 'light' });

        test('every screen passes the axe, target size and text audits', async ({ page, app }) => {
            await auditAllScreens({ page, app }, async () => {
                await expectNoFindings(() => findAxeViolations(page));
                await expectNoFindings(() => page.evaluate(findSmallTargets, CONTROLS));
                await auditText(page);
            });
        });
    });

    test.describe(`${windowName}, dark`, () => {
        test.use({ ...windowOptions, colorScheme: 'dark' });

        test('every screen passes the axe audit', async ({ page, app }) => {
            await auditAllScreens({ page, app }, () =>
                expectNoFindings(() => findAxeViolations(page)),
            );
        });
    });
}

for (const language of ['de', 'ru', 'ja']) {
    test.describe(`360 px, ${language}`, () => {
        test.use({ ...SMALL_PHONE, locale: language });

        test('every screen passes the text audits', async ({ page, app }) => {
            await auditAllScreens({ page, app, language }, () => auditText(page));
        });
    });
}

test("text follows the browser's font size", async ({ page, app }) => {
    await setFontScale(page, 2);
    await expect(app.button('Try a sample').locator('div')).toHaveCSS('font-size', '30px');
});

test.describe('the audits', () => {
    test('report truncated, overflowing and off-screen text', async ({ page }) => {
        await page.setContent(`
            <p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Truncated</p>
            <div style="height: 8px"><p style="margin: 0">Overflowing</p></div>
            <p style="position: fixed; left: 99vw">Offscreen</p>
            <p style="width: 30px; overflow: auto">Scrollable</p>`);
        expect(await page.evaluate(findClippedText, [])).toEqual(
            ['Truncated', 'Overflowing', 'Offscreen'].map((text) => `"${text}" is clipped`),
        );
    });

    test('report a word that is broken across lines', async ({ page }) => {
        await page.setContent('<p style="width: 40px; overflow-wrap: anywhere">an Einstellung</p>');
        expect(await page.evaluate(findBrokenWords)).toEqual([
            '"Einstellung" is broken across lines',
        ]);
    });

    test('report a name that lacks the visible label', async ({ page }) => {
        await page.setContent('<div role="button" aria-label="Store">Save</div>');
        expect(await page.evaluate(findLabelMismatches, CONTROLS)).toEqual([
            '"Store" lacks its visible label "Save"',
        ]);
    });

    test('report a small target', async ({ page }) => {
        await page.setContent('<div role="button" style="width: 44px; height: 43px">Low</div>');
        expect(await page.evaluate(findSmallTargets, CONTROLS)).toEqual(['"Low" is 44 × 43 px']);
    });
});
