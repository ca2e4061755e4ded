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

async function findTextFaults(page) {
    const fileNames = Object.values(FILE_NAMES);
    const atDefaultSize = [
        ...(await page.evaluate(findClippedText, fileNames)),
        ...(await page.evaluate(findBrokenWords)),
        ...(await page.evaluate(findLabelMismatches, CONTROLS)),
    ];
    await setFontScale(page, 2);
    const atDoubleSize = await page.evaluate(findClippedText, fileNames);
    await setFontScale(page, 1);
    return [...atDefaultSize, ...atDoubleSize.map((finding) => `${finding} at 200%`)];
}

/** Runs `auditScreen` on every screen, panel and dialog, and returns all that it finds. */
async function auditAllScreens(walkOptions, auditScreen) {
    const findings = [];
    await walkScreens(walkOptions, async (screenName) => {
        findings.push(...(await auditScreen()).map((finding) => `${screenName}: ${finding}`));
    });
    return findings;
}

test.describe.configure({ timeout: 300_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [windowName, windowOptions, colorScheme] of [
    ['desktop', SCREENS.desktop, 'light'],
    ['360 px', SMALL_PHONE, 'dark'],
]) {
    test.describe(`${windowName}, ${colorScheme}`, () => {
        test.use({ ...windowOptions, colorScheme });

        test('every screen passes the axe, target size and text audits', async ({ page, app }) => {
            const findings = await auditAllScreens({ page, app }, async () => [
                ...(await findAxeViolations(page)),
                ...(await page.evaluate(findSmallTargets, CONTROLS)),
                ...(await findTextFaults(page)),
            ]);
            expect(findings).toEqual([]);
        });
    });
}

for (const language of ['de', 'ru', 'ja']) {
    test.describe(`360 px, ${language}`, () => {
        test.use({ ...SMALL_PHONE, locale: language });

        test('every screen passes the text audits', async ({ page, app }) => {
            const findings = await auditAllScreens({ page, app, language }, () =>
                findTextFaults(page),
            );
            expect(findings).toEqual([]);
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
