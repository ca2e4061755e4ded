import { test as base, expect } from '@playwright/test';
import driveApp from './driveApp.js';

/** A test with the `app` on its Start screen. It fails on a page error or a foreign request. */
export const test = base.extend({
    async app({ page, context, baseURL }, provide) {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.message));
        context.on('request', (request) => {
            const { origin, protocol } = new URL(request.url());
            if (protocol !== 'data:' && origin !== baseURL) faults.push(request.url());
        });
        await page.goto('/');
        await page.getByRole('main').waitFor();
        await provide(driveApp(page));
        expect(faults).toEqual([]);
    },
});

export { expect };
