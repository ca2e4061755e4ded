import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import fileSystem, { fileAt, storeDocument, storeFile, storeInCache } from './fileSystem.js';
import imageManipulator from './imageManipulator.js';
import kisscutDevice from './kisscutDevice.js';
import { arrivalOf, codedError, isAndroid, phone } from './phone.js';

/** From Android 13 on, nothing is asked. Before, the manifest lacks the permission to read. */
async function requestAccess(writeOnly) {
    const { reading, adding } = phone.allows;
    if (!isAndroid) return { granted: writeOnly ? adding : reading };
    return { granted: phone.version >= 33 || (writeOnly && reading && adding) };
}

/** Both pickers answer once they have every item, and fail if one fails. */
async function pickAll(assetOf) {
    if (isAndroid) setImmediate(() => phone.events.emit('change', 'active'));
    const assets = await Promise.all(phone.chooses.map(assetOf));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

const ExponentImagePicker = {
    requestMediaLibraryPermissionsAsync: requestAccess,

    launchImageLibraryAsync: ({ quality, preferredAssetRepresentationMode }) =>
        pickAll(async (photo) => {
            await arrivalOf(photo);
            const isUntouched =
                quality === 1 && (isAndroid || preferredAssetRepresentationMode === 'current');
            const bytes = isUntouched ? photo.bytes : await sharp(photo.bytes).jpeg().toBuffer();
            return {
                uri: storeInCache('ImagePicker', 'copy.jpeg', bytes),
                fileName: photo.name,
                assetId: null,
            };
        }),
};

const ExpoDocumentPicker = {
    getDocumentAsync: ({ copyToCacheDirectory }) =>
        pickAll(async (file) => {
            const uri = storeDocument(file);
            if (isAndroid && !copyToCacheDirectory) return { name: file.name, uri };
            await arrivalOf(file);
            return { name: file.name, uri: storeInCache('DocumentPicker', file.name, file.bytes) };
        }),
};

class Asset {
    static async create(uri) {
        const isChecked = !isAndroid || phone.version < 30;
        if (isChecked && !phone.allows.adding) throw codedError('ERR_PERMISSION');
        // Android's MimeTypeMap finds no extension in a name with other characters.
        if (isAndroid && !/\/[\w.\-()%]+$/.test(uri)) throw codedError('ERR_UNEXPECTED');
        phone.library.push(fileAt(uri));
    }
}

export default {
    ExponentImagePicker,
    ExpoDocumentPicker,
    ExpoImageManipulator: imageManipulator,
    FileSystem: fileSystem,
    KisscutDevice: isAndroid ? null : kisscutDevice,
    SubjectMask: null,
    ExpoMediaLibraryNext: {
        Asset,
        Album: class {},
        Query: class {},
        requestPermissionsAsync: requestAccess,
    },
    ExpoSharing: {
        shareAsync: async (uri, options) => void phone.shared.push({ uri, ...options }),
    },
    ExpoClipboard: {
        setStringAsync: async (text) => Boolean((phone.clipboard = text)),
        setImageAsync: async (base64) => void (phone.clipboard = Buffer.from(base64, 'base64')),
    },
    ExpoAsset: {
        async downloadAsync(uri) {
            const path = uri.replace('bundled:', '');
            return storeFile(`file:///mock/bundle${path}`, readFileSync(path));
        },
    },
};
