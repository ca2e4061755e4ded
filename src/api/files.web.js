import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import readBytes from './readBytes';

const PICTURE_TYPES = ['image/*', '.heic', '.heif', '.hif', '.tif', '.tiff'];

export const pickOfFile = (file) => ({ name: file.name, source: file, sourceKind: 'files' });

async function pickFiles(type, multiple) {
    const { assets } = await getDocumentAsync({ type, multiple, base64: false });
    assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
    return assets?.map(({ file }) => pickOfFile(file)) ?? [];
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
