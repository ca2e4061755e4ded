import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test as base } from './browserTest.js';

const [ALLOW, BLOCK] = [1, 2];

/** A test with a real folder, `disk`, in a browser profile that has answered "may write files?". */
export const test = base.extend({
    mayWrite: [true, { option: true }],

    async context({ playwright, launchOptions, baseURL, mayWrite }, provide, testInfo) {
        const profile = testInfo.outputPath('profile');
        const answer = { [`${baseURL},*`]: { setting: mayWrite ? ALLOW : BLOCK } };
        const content_settings = { exceptions: { file_system_write_guard: answer } };
        await mkdir(path.join(profile, 'Default'), { recursive: true });
        await writeFile(
            path.join(profile, 'Default/Preferences'),
            JSON.stringify({ profile: { content_settings } }),
        );
        const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
        await provide(context);
        await context.close();
    },

    async disk({ app, page }, provide, testInfo) {
        const folder = testInfo.outputPath('Pictures');
        await mkdir(folder, { recursive: true });
        const pathOf = (name) => path.join(folder, name);
        await provide({
            folder,
            pathOf,
            list: async () => (await readdir(folder)).sort(),
            read: (name) => readFile(pathOf(name)),
            write: async (name, bytes) => writeFile(pathOf(name), await bytes),

            /** A headless browser shows no picker, so it answers with a handle caught from a drop. */
            async answerPickersWith(target) {
                await page.evaluate(() => {
                    const keep = (event) => {
                        event.preventDefault();
                        event.stopImmediatePropagation();
                        const handle = event.dataTransfer.items[0].getAsFileSystemHandle();
                        window.showDirectoryPicker = () => handle;
                        window.showOpenFilePicker = async () => [await handle];
                        window.dispatchEvent(new DragEvent('dragleave'));
                    };
                    window.addEventListener('drop', keep, { capture: true, once: true });
                });
                await app.drop(target);
            },
        });
    },
});
