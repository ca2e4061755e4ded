import { expect, test } from '../support/browserTest.js';
import { samplePath } from '../support/driveApp.js';
import { decodeWithSharp, difference, pixelAt } from '../support/pictures.js';
import { flattenOnWhite, redraw, textOf, valuesOf } from '../support/svgFiles.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const resultOf = (page) => page.getByRole('group', { name: 'Result' });

test('the traced picture is shown, exported and copied', async ({ app, page }) => {
    await app.open(samplePath('character.png'));
    await app.stage('Vectorize');
    await expect(resultOf(page)).toContainText(/\d+ nodes · \d+ KB/);

    const file = await app.downloadFrom(app.button('Export SVG'));
    const svg = textOf(file);
    expect(file.name).toBe('character.svg');
    await expect(resultOf(page).getByRole('listitem')).toHaveText(valuesOf(svg, 'fill'));
    await expect(page.locator(`path[d="${valuesOf(svg, 'd')[0]}"]`)).toBeVisible();
    const original = await decodeWithSharp(samplePath('character.png'));
    const rendered = await flattenOnWhite(await redraw(svg, original));
    expect(difference(original, rendered).overall).toBeLessThan(0.2);

    await app.radio('Silhouette').click();
    await app.button('Copy SVG').click();
    await expect(page.getByText('SVG copied')).toBeVisible();
    expect(valuesOf(await page.evaluate(() => navigator.clipboard.readText()), 'fill')).toEqual([
        '#000000',
    ]);
});

test('white eyes can stay while the white around the artwork goes', async ({ app, page }) => {
    await app.open(samplePath('character.png'));
    await app.stage('Vectorize');
    await app.button('Keep it inside the artwork').click();
    await expect(resultOf(page).getByRole('list')).toContainText('#FFFFFF');
    const svg = textOf(await app.downloadFrom(app.button('Export SVG')));
    expect(pixelAt(await redraw(svg, { width: 100, height: 100 }), 2, 2)[3]).toBe(0);
});

test('a cut line set in inches shows over the sticker and leaves as a PDF', async ({
    app,
    page,
}) => {
    await app.open(samplePath('sheet.png'));
    await app.stage('Vectorize');
    await app.radio('Cut line').click();
    await app.radio('Inches').click();
    await app.type('Printed width', 4);
    await app.type('Offset value', 0.1);
    await expect(resultOf(page)).toContainText('4 pieces to cut');
    await expect(resultOf(page)).toContainText(/Cut size: 3\.\d+ in × 3\.\d+ in/);
    await expect(page.locator('path[stroke="#EC008C"]')).toBeVisible();

    const file = await app.downloadFrom(app.button('Export PDF'));
    expect(file.name).toBe('sheet.pdf');
    expect(textOf(file).match(/MediaBox \[0 0 (\S+)/)[1] / 72).toBeCloseTo(4.28);
});
