import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const fresh = () => ({
    version: isAndroid ? 35 : '18.0',
    /** How the user answers when asked for access to photos. */
    allows: { reading: true, adding: true },
    /**
     * What the user chooses in the next picker, nothing being Cancel: `{ name, bytes }`, with
     * `inCloud`, `isBroken` or `isReadOnly` where that holds.
     */
    chooses: [],
    choosesFolder: true,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    isOffline: false,
    /** The size of the largest write that succeeds outside the app's own folders. */
    roomLeft: Infinity,
    drawsInWideColor: false,
    /** Cloud downloads under way: `{ report(fraction), finish(), cancel() }`. */
    downloads: [],
    /** What reached the photo library, the share sheet and the clipboard. */
    library: [],
    shared: [],
    clipboard: null,
});

/** The state of the phone that the stand-ins of the native modules share. */
export const phone = { ...fresh(), events: new globalThis.expo.EventEmitter() };

export function resetPhone() {
    Object.assign(phone, fresh());
}

export const codedError = (code, message = code) => Object.assign(new Error(message), { code });

/** Waits until a chosen item is on the device. */
export async function arrivalOf({ inCloud, isBroken }, details) {
    if (isBroken || (inCloud && phone.isOffline)) throw codedError('ERR_UNEXPECTED', 'I/O error');
    if (!inCloud) return;
    await new Promise((finish, fail) => {
        const download = { ...details, finish, cancel };
        function cancel() {
            download.isCanceled = true;
            fail(codedError('ERR_UNEXPECTED', 'The operation was cancelled.'));
        }
        phone.downloads.push(download);
    });
}
