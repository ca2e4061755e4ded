import { defineConfig } from '@playwright/test';
import { launchOptions, PORT, SCREENS } from './test/support/chromium.js';

const serve = (folder, port) => ({ command: `npx sirv ${folder} --quiet --port ${port}`, port });

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        ...SCREENS.desktop,
        baseURL: `http://localhost:${PORT}`,
        locale: 'en-US',
        actionTimeout: 20_000,
        // Only the offline tests wait for the whole app to be cached.
        serviceWorkers: 'block',
        launchOptions,
    },
    webServer: [serve('dist', PORT), serve('dev/dist', PORT + 1)],
});
