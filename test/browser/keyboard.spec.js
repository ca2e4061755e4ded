import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { bitmapOf, decodeWithSharp, pixelAt } from '../support/pictures.js';

const MAX_TAB_STOPS = 60;
const picture = bitmapOf(200, 100, (x, y) => [x, y, 90]);

const openPicture = (app) => app.open(fileOf('ramp.png', picture));

async function pressKeys(page, ...keys) {
    for (const key of keys) await page.keyboard.press(key);
}

/** Runs in the page. `document.body` has focus while Tab passes through the browser's own controls. */
function inspectFocus(target) {
    const element = document.activeElement;
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const isInWindow = right > 0 && bottom > 0 && left < innerWidth && top < innerHeight;
    const hasRing = getComputedStyle(element).outlineStyle !== 'none';
    return {
        name: element.ariaLabel ?? element.textContent,
        isTarget: element === target,
        isVisible: element === document.body || (isInWindow && hasRing),
    };
}

/** Presses Tab until `control` has focus, and expects a visible focus ring at every stop. */
async function tabTo(control) {
    for (let count = 0; count < MAX_TAB_STOPS; count++) {
        await control.page().keyboard.press('Tab');
        const { name, isTarget, isVisible } = await control.evaluate(inspectFocus);
        expect(isVisible, `focus is visible on "${name}"`).toBe(true);
        if (isTarget) return;
    }
    throw new Error(`${control} was not reached within ${MAX_TAB_STOPS} tab stops`);
}

test('a picture is opened, cropped and saved by keyboard alone', async ({ app, page }) => {
    const chooser = page.waitForEvent('filechooser');
    await tabTo(app.button('Choose from Files'));
    await pressKeys(page, 'Enter');
    await (await chooser).setFiles(await fileOf('ramp.png', picture));
    await app.settled();

    await tabTo(app.button('Adjust crop'));
    await pressKeys(page, 'Enter');
    await app.slider('Crop, left edge').waitFor();
    await tabTo(app.slider('Crop, left edge'));
    await pressKeys(page, 'Shift+ArrowRight', 'ArrowRight', 'Tab', 'Shift+ArrowDown', 'Escape');

    await tabTo(app.button('Save'));
    await pressKeys(page, 'Enter');
    await tabTo(app.radio('PNG'));
    await pressKeys(page, 'ArrowRight', 'ArrowRight');
    await tabTo(app.button('Save As TIFF'));
    const download = page.waitForEvent('download');
    await pressKeys(page, 'Space');

    const saved = await decodeWithSharp(await readFile(await (await download).path()));
    expect(saved).toEqual(bitmapOf(189, 90, (x, y) => pixelAt(picture, x + 11, y + 10)));
});

test('a screen takes focus on its title, and returns it to its opener', async ({ app, page }) => {
    await app.button('Settings').press('Enter');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
    await pressKeys(page, 'Shift+Tab', 'Enter');
    await expect(app.button('Settings')).toBeFocused();
});

test('arrow keys wrap around in a radio group, and Tab leaves it', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.radio('PNG').press('ArrowLeft');
    await expect(app.radio('WebP')).toBeChecked();
    await pressKeys(page, 'ArrowDown', 'Tab');
    await expect(app.radio('PNG')).toBeChecked();
    await expect(app.slider('Default quality')).toBeFocused();
});

test('a slider follows Home, End, Page and arrow keys', async ({ app }) => {
    await app.button('Settings').click();
    const slider = app.slider('Default quality');
    const expectedByKey = { Home: '1', PageUp: '11', ArrowUp: '12', End: '100', ArrowLeft: '99' };
    for (const [key, expected] of Object.entries(expectedByKey)) {
        await slider.press(key);
        await expect(slider).toHaveAttribute('aria-valuenow', expected);
    }
});

test('arrow keys step a number field', async ({ app }) => {
    await app.button('Settings').click();
    await app.field('Default quality value').press('Shift+ArrowDown');
    await expect(app.field('Default quality value')).toHaveValue('80');
});

test('the queue is one tab stop, and arrow keys move in it', async ({ app, page }) => {
    await app.open(...['a.png', 'b.png', 'c.png'].map((name) => fileOf(name, picture)));
    await app.button('a.png Editing').press('ArrowDown');
    await pressKeys(page, 'Enter', 'Tab');
    await expect(app.preview).toHaveAccessibleName('Preview of b.png');
    await expect(app.button('Apply to all')).toBeFocused();
});

test.describe('in the Editor', () => {
    test.beforeEach(({ app }) => openPicture(app));

    test('arrow keys move through the stage tabs', async ({ page }) => {
        await page.getByRole('tab', { selected: true }).press('ArrowRight');
        await expect(page.getByRole('tab', { name: 'Background' })).toBeFocused();
        await expect(page.getByRole('tabpanel', { name: 'Background' })).toBeVisible();
    });

    test('a dialog holds focus, and Escape returns it to the opener', async ({ app, page }) => {
        await app.button('Save as preset').press('Enter');
        await expect(app.field('Name')).toBeFocused();
        await pressKeys(page, 'Shift+Tab', 'Shift+Tab');
        await expect(app.button('Save preset')).toBeFocused();
        await pressKeys(page, 'Tab', 'Tab');
        await expect(app.field('Name')).toBeFocused();
        await pressKeys(page, 'Escape');
        await expect(app.button('Save as preset')).toBeFocused();
    });

    test('a menu holds focus, and Escape returns it to the opener', async ({ app, page }) => {
        await app.button('Add pictures').press('Enter');
        await expect(app.button('Choose from Photos')).toBeFocused();
        await pressKeys(page, 'End', 'Tab');
        await expect(app.button('Choose from Photos')).toBeFocused();
        await pressKeys(page, 'Escape');
        await expect(app.button('Add pictures')).toBeFocused();
    });

    test('a tool takes focus, and Escape returns it to the opener', async ({ app, page }) => {
        await app.button('Adjust crop').press('Enter');
        await expect(app.preview).toBeFocused();
        await pressKeys(page, 'Escape');
        await expect(app.button('Adjust crop')).toBeFocused();
    });

    test('focus stays in the panel when its control is disabled', async ({ app, page }) => {
        await app.button('Rotate right').click();
        await app.button('Reset').press('Enter');
        await expect(app.button('Reset')).toBeDisabled();
        await expect(page.getByRole('tabpanel').locator(':focus:not(:disabled)')).toBeVisible();
    });

    test('focus returns to Save As when the flatten warning closes', async ({ app, page }) => {
        await app.stage('Stylize');
        await app.toggle('Corners').click();
        await app.button('Save').click();
        await app.radio('JPEG').click();
        await app.button('Save As JPEG').press('Enter');
        await page.getByRole('dialog').waitFor();
        await pressKeys(page, 'Escape');
        await expect(app.button('Save As JPEG')).toBeFocused();
    });

    test('Ctrl+S opens Save while a field has focus', async ({ app }) => {
        await app.field('Straighten value').press('ControlOrMeta+s');
        await expect(app.button('Save As PNG')).toBeVisible();
    });

    test('single-key shortcuts can be turned off', async ({ app, page }) => {
        await app.button('Keyboard shortcuts').click();
        await app.toggle('Single-key shortcuts').click();
        await app.button('Close').click();
        await pressKeys(page, '2');
        await expect(page.getByRole('tab', { selected: true })).toHaveText(/Trim\/Transform/);
    });
});
