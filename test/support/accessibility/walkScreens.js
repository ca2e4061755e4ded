import { readFile } from 'node:fs/promises';
import { createInstance } from 'i18next';
import sharp from 'sharp';
import { SCREENS } from '../chromium.js';
import { fileOf, samplePath } from '../driveApp.js';
import injectRenderError from '../injectRenderError.js';

export const FILE_NAMES = {
    logo: 'autumn-catalog-logo-final-version.png',
    sheet: 'sheet.png',
    damaged: 'a-text-file.png',
};

// Small pictures keep the walk quick.
const readSample = (name) => sharp(samplePath(name)).resize(360).toBuffer();

/** Returns i18next's `t` for the locale file of `language`. */
async function loadTranslator(language) {
    const readLocale = async (tag) => ({
        translation: JSON.parse(await readFile(`src/locales/${tag}.json`)),
    });
    return createInstance().init({
        lng: language,
        fallbackLng: 'en',
        resources: { en: await readLocale('en'), [language]: await readLocale(language) },
        interpolation: { escapeValue: false },
    });
}

/** Operates the app by translation key, in any language and at any window size. */
function createDriver(page, app, t) {
    const findControl = (role, key, values) =>
        page.getByRole(role, { name: t(key, values), exact: true }).first();
    const dialog = page.getByRole('dialog');
    const isSmallWindow = page.viewportSize().width <= SCREENS.phone.viewport.width;
    const clickButton = (key, values) => findControl('button', key, values).click();

    return {
        page,
        app,
        t,
        dialog,
        findControl,
        clickButton,
        clickRadio: (key) => findControl('radio', key).click(),
        clickSwitch: (key) => findControl('switch', key).click(),
        fillField: (key, text) => findControl('textbox', key).fill(text),
        openStage: (index) => page.getByRole('tab').nth(index).click(),

        async closeDialog() {
            await page.keyboard.press('Escape');
            await dialog.waitFor({ state: 'detached' });
        },

        /** Small windows keep most of the Editor's actions in a menu. */
        async runEditorAction(key) {
            await page.getByRole('tablist').waitFor();
            if (isSmallWindow) await clickButton('editor.menu');
            await clickButton(key);
        },

        /** Small windows fold the queue behind a button in the header. */
        async showQueue() {
            const toggle = page.getByRole('banner').getByRole('button', { expanded: false });
            const queue = findControl('region', 'queue.title');
            if (isSmallWindow && (await queue.isHidden())) await toggle.click();
            return queue;
        },
    };
}

async function walkStart({ page, app, t, findControl, clickButton, closeDialog }, visit) {
    await visit('start');
    await clickButton('start.sample');
    await visit('sample dialog');
    await closeDialog();

    await injectRenderError(page, async () => {
        await clickButton('settings.title');
        await page.getByText(t('crash.title')).waitFor();
    });
    await visit('screen error');
    await clickButton('editor.retry');
    await visit('settings');
    await clickButton('about.licenses');
    await page.getByRole('button', { expanded: false }).last().click();
    await visit('licenses');
    await clickButton('common.back');
    await clickButton('common.back');
    await app.chooseWith(findControl('button', 'start.files'), [
        fileOf(FILE_NAMES.logo, await readSample('logo.png')),
        fileOf(FILE_NAMES.sheet, await readSample('sheet.png')),
        fileOf(FILE_NAMES.damaged, 'This is not a picture.'),
    ]);
    await findControl('img', 'editor.preview', { name: FILE_NAMES.logo }).waitFor();
    await visit('warning toast');
    await clickButton('common.dismiss');
}

async function walkPanels(driver, visit) {
    const { page, t, findControl, clickButton, clickRadio, clickSwitch, fillField, openStage } =
        driver;
    await clickButton('transform.adjustCrop');
    await page.getByRole('radio', { name: '16:9' }).click();
    await findControl('slider', 'editor.edges.left', { label: t('transform.crop') }).waitFor();
    await visit('transform panel');

    await openStage(1);
    await clickButton('subject.addModel');
    await visit('add model dialog');
    await driver.closeDialog();
    await clickRadio('subject.modes.box');
    await visit('box tool');
    await clickRadio('subject.modes.auto');
    await clickRadio('background.brushes.protect');
    await clickButton('common.more');
    await visit('background panel');

    await openStage(6);
    await clickRadio('vectorize.modes.cutLine');
    await clickButton('common.more');
    await visit('vectorize panel');

    await openStage(2);
    for (const name of ['outline', 'shadow', 'corners']) await clickSwitch(`stylize.${name}`);
    await clickButton('fields.pickColor', { label: t('stylize.outlineColor'), hex: '#FFFFFF' });
    await visit('stylize panel');

    await openStage(3);
    await clickSwitch('backdrop.perSide');
    await clickRadio('backdrop.fills.gradient');
    await clickSwitch('stylize.blur');
    await visit('backdrop panel');
    await clickButton('common.reset');

    await openStage(4);
    await fillField('text.title.name', 'Sale');
    await fillField('text.watermark.text', '©');
    await clickButton('text.typefaceIs', { label: t('text.title.typeface'), typeface: 'DM Sans' });
    await visit('text panel');

    await openStage(5);
    await clickSwitch('resize.frame');
    await visit('fit to frame');
    await clickSwitch('resize.frame');
    for (const name of ['resize', 'canvas', 'fixedRatio']) await clickSwitch(`resize.${name}`);
    await fillField('resize.width', '0');
    await visit('resize panel');
}

async function walkPresets(driver, visit) {
    const { findControl, clickButton, fillField, closeDialog, runEditorAction } = driver;
    await runEditorAction('shortcuts.title');
    await visit('shortcuts dialog');
    await closeDialog();
    await runEditorAction('presets.applyToAll');
    await visit('apply to all dialog');
    await closeDialog();

    await runEditorAction('presets.saveAs');
    await driver.dialog.getByRole('button').last().click();
    await visit('save preset dialog');
    await fillField('presets.name', 'Shop photos');
    await driver.dialog.getByRole('button').last().click();
    await driver.dialog.waitFor({ state: 'detached' });
    // Unlike `click`, this does not wait for a toast that has already timed out.
    await findControl('button', 'common.dismiss').evaluateAll(([button]) => button?.click());

    await runEditorAction('presets.title');
    await visit('presets');
    await findControl('button', 'editor.menu').click();
    await visit('menu');
    await clickButton('presets.rename');
    await visit('rename dialog');
    await closeDialog();
    await findControl('group', 'templates.watermark.name').getByRole('button').first().click();
    await visit('watermark dialog');
    await closeDialog();
    await clickButton('common.back');
}

async function walkSaving(driver, visit) {
    const { dialog, clickButton, clickRadio, clickSwitch, closeDialog } = driver;
    await clickButton('common.save');
    await clickRadio('formats.jpeg');
    await clickButton('common.more');
    await clickSwitch('save.limitSize');
    await visit('save');
    await clickButton('save.saveAs', { format: 'JPEG' });
    await dialog.waitFor();
    await visit('flatten dialog');
    await closeDialog();
    await clickButton('save.overOriginal');
    await visit('overwrite dialog');
    await closeDialog();
    await clickRadio('formats.png');
    await clickSwitch('save.limitSize');
    await clickButton('common.back');
}

async function walkQueue(driver, visit) {
    const { page, t, dialog, findControl, clickButton, openStage, showQueue } = driver;
    const selectItem = async (name) => (await showQueue()).getByRole('button', { name }).click();

    await showQueue();
    await visit('queue');
    await selectItem(FILE_NAMES.damaged);
    await findControl('button', 'editor.removeFailed').waitFor();
    await visit('failed file');
    await selectItem(FILE_NAMES.sheet);
    await openStage(7);
    await page.getByRole('checkbox').first().waitFor();
    await visit('split panel');

    await driver.runEditorAction('batch.title');
    await page.getByText(t('batch.checked')).waitFor();
    const namePatternField = findControl('textbox', 'batch.namePattern');
    const optionsToggle = page.getByRole('button', { name: t('batch.options') });
    await namePatternField.or(optionsToggle).waitFor();
    await visit('batch');
    if (await optionsToggle.isVisible()) {
        await optionsToggle.click();
        await namePatternField.waitFor();
        await visit('batch options');
    }
    await clickButton('batch.save', { count: 2 });
    await dialog.waitFor();
    await visit('batch summary dialog');
}

/** Opens every screen, panel and dialog once, and awaits `onVisit(name)` on each. */
export default async function walkScreens({ page, app, language = 'en' }, onVisit) {
    const driver = createDriver(page, app, await loadTranslator(language));
    async function visit(name) {
        await page.locator('[aria-busy=true]:visible').first().waitFor({ state: 'hidden' });
        await onVisit(name);
    }
    for (const walk of [walkStart, walkPanels, walkPresets, walkSaving, walkQueue]) {
        await walk(driver, visit);
    }
}
