import { Asset } from 'expo-asset';
import readBytes from './readBytes';

// Systems that cannot show these formats do not count them among images.
const PICTURE_TYPES = ['image/*', '.heic', '.heif', '.hif', '.avif', '.tif', '.tiff'];

export const pickOfFile = (file) => ({ name: file.name, source: file, sourceKind: 'files' });

// expo-document-picker asks each file for its size and an address, which stalls on thousands.
function pickFiles(types, multiple) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: String(types), multiple, hidden: true });
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
            input.remove();
            resolve(Array.from(input.files, (file) => ({ ...pickOfFile(file), isOnDisk: true })));
        };
        input.click();
    });
}

export default {
    readBytes,

    pickPictures: async () => ({ picks: await pickFiles(PICTURE_TYPES, true) }),

    /** One file of a media type, or undefined if the user cancels. */
    pickOne: async (type) => (await pickFiles(type, false))[0],

    async pickOfAsset({ asset, name }) {
        const response = await fetch(Asset.fromModule(asset).uri);
        return pickOfFile(new File([await response.blob()], name));
    },
};
