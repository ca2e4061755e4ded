import which from 'which';

export const launchOptions = {
    executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
    // The address bar's popups are web pages that cost about 1 s of CPU per browser context.
    args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
};

export const SCREENS = {
    phone: { viewport: { width: 390, height: 800 }, hasTouch: true },
    tablet: { viewport: { width: 1024, height: 768 }, hasTouch: true },
    desktop: { viewport: { width: 1360, height: 860 } },
};

// The real build is served on this port, and the dev entry's build on the next.
export const PORT = Number(process.env.TEST_PORT ?? 4180);
export const DEV_ENTRY = { baseURL: `http://localhost:${PORT + 1}` };
