import '@github/arianotify-polyfill';

/** Whether the platform speaks a view with role="alert" by itself. */
export const announcesAlerts = true;

export function announceText(text) {
    // Screen readers ignore announcements from outside an open dialog.
    (document.querySelector('[aria-modal]') ?? document).ariaNotify(text);
}

/** Resolves to true if the user steps through the controls one by one, which takes time. */
export const isNavigatingSequentially = async () =>
    document.activeElement.matches(':focus-visible:not(input, textarea)');
