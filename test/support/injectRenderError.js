/** Makes every number field in `page` throw while rendering, for the duration of `action`. */
export default async function injectRenderError(page, action) {
    const originalDescriptor = await page.evaluateHandle(() => {
        const descriptor = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
        delete Intl.NumberFormat.prototype.format;
        return descriptor;
    });
    await action();
    await originalDescriptor.evaluate((descriptor) => {
        Object.defineProperty(Intl.NumberFormat.prototype, 'format', descriptor);
    });
}
