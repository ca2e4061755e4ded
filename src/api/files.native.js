import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import deviceModule from './phone/deviceModule.js';
import { pickOfDocument, pickOfToken } from './phone/downloadingPicks.js';
import localUriOf from './phone/localUriOf.js';
import { isBackup } from './phone/overwriteBackups.js';
import { discard, isScratch } from './phone/scratch.js';
import readBytes from './readBytes';

const sourceKind = 'files';

const pickOfFile = ({ name, uri }) => ({ name, source: uri, sourceKind });

async function pickFiles(type, multiple) {
    // The picker's own copying would fail the whole batch for one bad file.
    const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false });
    return assets ?? [];
}

async function pickInPlace() {
    const documents = await deviceModule.pickDocuments();
    return documents.map(({ token, name }) =>
        pickOfToken(token, { name, sourceKind, handle: token }),
    );
}

/** Android gives the documents themselves. iOS gives copies, which must not pass for originals. */
async function pickThroughLibrary() {
    const files = await pickFiles('image/*', true);
    return Platform.OS === 'android'
        ? files.map(({ uri, name }) => pickOfDocument(uri, { name, sourceKind, handle: uri }))
        : files.map(pickOfFile);
}

export default {
    readBytes,
    pickPictures: async () => ({
        picks: await (deviceModule ? pickInPlace : pickThroughLibrary)(),
    }),
    pickOne: async (type) => (await pickFiles(type, false)).map(pickOfFile)[0],
    pickOfAsset: async ({ asset, name }) => pickOfFile({ name, uri: await localUriOf(asset) }),

    /** Deletes a source that is no longer needed, if it is a temporary copy or a backup. */
    release: (source) => (isScratch(source) || isBackup(source)) && discard(source),
};
