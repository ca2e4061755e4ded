import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sumBy from 'lodash/sumBy.js';
import sharp from 'sharp';
import sirv from 'sirv';
import { expect } from '../support/browserTest.js';
import { PORT } from '../support/chromium.js';
import { test as persistentProfileTest } from '../support/diskTest.js';
import { fileOf, samplePath } from '../support/driveApp.js';

/** Serves the build from a server that the test can stop, update and measure. */
const test = persistentProfileTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async server({}, provide) {
        const serveBuild = sirv('dist', { brotli: true });
        const sockets = [];
        let hasUpdate = false;
        const server = createServer((request, response) => {
            if (!hasUpdate || request.url !== '/serviceWorker.js')
                return serveBuild(request, response);
            response.setHeader('Content-Type', 'text/javascript');
            response.end(`${readFileSync('dist/serviceWorker.js')}\n// version 2`);
        });
        server.on('connection', (socket) => sockets.push(socket));
        await once(server.listen(0, 'localhost'), 'listening');
        const stop = () => server.close().closeAllConnections();
        await provide({
            origin: `http://localhost:${server.address().port}`,
            countSentBytes: () => sumBy(sockets, 'bytesWritten'),
            publishUpdate: () => (hasUpdate = true),
            stop,
        });
        stop();
    },
    baseURL: ({ server }, provide) => provide(server.origin),
});

const waitForPrecache = (page) =>
    page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

test('Start transfers at most 1 MB', async ({ app, page, server }) => {
    await expect(app.button('Choose from Files')).toBeVisible();
    await page.waitForLoadState('networkidle');
    expect(server.countSentBytes()).toBeLessThanOrEqual(1_000_000);
});

test('the browser finds the app installable', async ({ app, page }) => {
    await app.button('Choose from Files').waitFor();
    const session = await page.context().newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(installabilityErrors).toEqual([]);
});

test('the content security policy blocks other origins', async ({ app, page }) => {
    await app.button('Choose from Files').waitFor();
    const violatedDirective = await page.evaluate((otherOrigin) => {
        fetch(otherOrigin, { mode: 'no-cors' }).catch(() => {});
        return new Promise((resolve) => {
            document.onsecuritypolicyviolation = (event) => resolve(event.effectiveDirective);
        });
    }, `http://localhost:${PORT}`);
    expect(violatedDirective).toBe('connect-src');
});

test('a file from "Open with" opens in the Editor', async ({ app, page }) => {
    await page.addInitScript(
        (bytes) => {
            const handle = {
                getFile: async () => new File([Uint8Array.from(bytes)], 'launched.png'),
            };
            const pendingLaunches = [{ files: [handle] }];
            window.launchQueue.setConsumer = (consume) =>
                pendingLaunches.splice(0).forEach(consume);
        },
        [...readFileSync(samplePath('logo.png'))],
    );
    await page.reload();
    await expect(app.preview).toHaveAccessibleName('Preview of launched.png');
});

test.describe('with the service worker', () => {
    test.use({ serviceWorkers: 'allow' });

    test('offline, a HEIC gets a Japanese caption and saves as TIFF', async ({
        app,
        page,
        server,
    }) => {
        await waitForPrecache(page);
        server.stop();
        const session = await page.context().newCDPSession(page);
        await session.send('Network.clearBrowserCache');
        await page.reload();

        const size = { width: 320, height: 64 };
        const redImage = sharp({ create: { ...size, channels: 3, background: 'red' } });
        await app.open(fileOf('red.png', await redImage.png().toBuffer()));
        const heic = await app.save('HEIC');
        await app.open(fileOf(heic.name, heic.bytes));
        await app.stage('Text');
        // One horizontal stroke, which cannot be confused with a missing-glyph box.
        await app.field('Caption').fill('ー');
        const tiff = sharp((await app.save('TIFF')).bytes);

        const { format, height } = await tiff.metadata();
        const captionBand = {
            left: 0,
            top: size.height,
            width: size.width,
            height: height - size.height,
        };
        const caption = await tiff.extract(captionBand).png().toBuffer();
        const { info: glyph } = await sharp(caption).trim().toBuffer({ resolveWithObject: true });
        expect([heic.name, format]).toEqual(['red.heic', 'tiff']);
        expect(glyph.width).toBeLessThan(size.width);
        expect(glyph.width / glyph.height).toBeGreaterThan(3);
    });

    test('an update waits while a window is open', async ({ app, page, server }) => {
        await waitForPrecache(page);
        await app.open(samplePath('logo.png'));
        await app.toggle('Auto-trim').click();

        server.publishUpdate();
        const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
        await registration.evaluate((current) => current.update());
        await page.waitForFunction((current) => current.waiting, registration);

        await expect(app.toggle('Auto-trim')).toBeChecked();
        expect((await app.save()).name).toBe('logo.png');
        expect(await registration.evaluate(({ waiting }) => waiting.state)).toBe('installed');
    });
});
