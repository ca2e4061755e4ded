import { readFile } from 'node:fs/promises';
import { decodeWithSharp, pngOf } from './pictures.js';

export const samplePath = (name) => `assets/samples/${name}`;

/** A file for the chooser, from bytes or a bitmap. */
export const fileOf = async (name, content) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: content.data ? await pngOf(content) : Buffer.from(content),
});

/** Works the app in a page as a user does: by roles and visible names. */
export default function driveApp(page) {
    const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
    const [button, radio, toggle, field, slider] = [
        'button',
        'radio',
        'switch',
        'textbox',
        'slider',
    ].map(byRole);
    const preview = page.getByRole('img', { name: /^Preview of / });

    /** Waits until the preview shows the full-size pass of the present settings. */
    const settled = () => preview.and(page.locator(':not([aria-busy=true])')).waitFor();

    /** Answers the file chooser that a button opens, with paths or `fileOf` files. */
    async function chooseWith(control, files) {
        const chooser = page.waitForEvent('filechooser');
        await control.click();
        await (await chooser).setFiles(await Promise.all(files));
    }

    async function downloadFrom(control) {
        const started = page.waitForEvent('download');
        await control.click();
        const download = await started;
        return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    }

    async function save(format = 'PNG') {
        await button('Save').click();
        if (format !== 'PNG') await radio(format).click();
        return downloadFrom(button(`Save As ${format}`));
    }

    async function shownSize() {
        await settled();
        const text = await page
            .getByText(/^\d+ × \d+ px$/)
            .first()
            .textContent();
        return text.match(/\d+/g).map(Number);
    }

    return {
        button,
        radio,
        toggle,
        field,
        slider,
        preview,
        settled,
        chooseWith,
        downloadFrom,
        save,
        shownSize,
        savedPixels: async () => decodeWithSharp((await save()).bytes),
        stage: (name) => page.getByRole('tab', { name }).click(),

        async open(...files) {
            await chooseWith(button('Choose from Files'), files);
            await settled();
        },

        /** Drops real files or folders on the window, with their handles. */
        async drop(...paths) {
            const protocol = await page.context().newCDPSession(page);
            const data = { items: [], files: paths, dragOperationsMask: 1 };
            for (const type of ['dragEnter', 'dragOver', 'drop']) {
                await protocol.send('Input.dispatchDragEvent', { type, x: 200, y: 300, data });
            }
        },

        /** Drags the mouse between two points of the page, with a look before it lets go. */
        async drag(from, to, whileHeld) {
            await page.mouse.move(...from);
            await page.mouse.down();
            await page.mouse.move(...to, { steps: 8 });
            await whileHeld?.();
            await page.mouse.up();
        },

        async type(name, text) {
            await field(name).fill(String(text));
            await field(name).press('Enter');
        },

        /** Where on the page a pixel of the shown picture lies. */
        async pointAt(x, y) {
            const [width, height] = await shownSize();
            const box = await preview.boundingBox();
            return [box.x + (x / width) * box.width, box.y + (y / height) * box.height];
        },
    };
}
