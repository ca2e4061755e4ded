import path from 'node:path';
import mapValues from 'lodash/mapValues.js';
import { launchOptions } from '../chromium.js';
import { parse, stringify } from './bytesAsJson.js';
import * as trials from './rasterTrials.js';

const { chromium } = globalThis.requireOutside('@playwright/test');
const { build } = globalThis.requireOutside('esbuild');

const IN_PAGE = `
    import { parse, stringify } from './bytesAsJson.js';
    import * as trials from './rasterTrials.js';
    self.fonts = document.fonts;
    self.runTrial = async ({ name, input }) => stringify(await trials[name](...parse(input)));`;

/** The raster trials on the desktop's service, inside Chromium, until `stop()`. */
export default async function startDesktopRaster() {
    const { outputFiles } = await build({
        stdin: { contents: IN_PAGE, resolveDir: __dirname },
        bundle: true,
        write: false,
        outdir: '/',
        resolveExtensions: ['.web.js', '.js'],
        loader: { '.ttf': 'file' },
        // The codecs that load on first use, which no trial needs.
        external: ['elheif', 'lcms-wasm', 'libheif-js'],
        logLevel: 'silent',
    });
    const files = new Map(
        outputFiles.map((file) => [path.basename(file.path), Buffer.from(file.contents)]),
    );
    const page = '<!doctype html><meta charset="utf-8"><script src="stdin.js"></script>';

    const browser = await chromium.launch(launchOptions);
    const tab = await browser.newPage();
    await tab.route('**', (route, request) => {
        const body = files.get(path.basename(request.url()));
        return route.fulfill(body ? { body } : { body: page, contentType: 'text/html' });
    });
    await tab.goto('http://localhost/');

    const inTab = (name, input) =>
        tab.evaluate((call) => self.runTrial(call), { name, input: stringify(input) }).then(parse);
    return {
        ...mapValues(
            trials,
            (trial, name) =>
                (...input) =>
                    inTab(name, input),
        ),
        stop: () => browser.close(),
    };
}
