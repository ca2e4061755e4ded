import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import debounce from 'lodash/debounce.js';
import { AppState, Linking, Platform } from 'react-native';
import KisscutError from '../engine/KisscutError.js';
import i18n from '../locales/i18n.js';
import deviceModule from './phone/deviceModule.js';
import { explainDownloadFailure, pickOfToken } from './phone/downloadingPicks.js';
import { filledScratchFile, withScratchFile } from './phone/scratch.js';

const HANDOVER_MS = 500;
const isAndroid = Platform.OS === 'android';
const sourceKind = 'photos';

async function pickThroughModule() {
    const photos = await deviceModule.pickPhotos();
    return photos.map(({ token, name, assetId }) =>
        pickOfToken(token, { name, assetId, sourceKind, progress: 0 }),
    );
}

async function pickThroughLibrary(allowsMultipleSelection) {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection,
        // Together these leave the file's bytes untouched.
        quality: 1,
        preferredAssetRepresentationMode: 'current',
    }).catch(explainDownloadFailure);
    return Promise.all(
        (assets ?? []).map(async ({ uri, fileName, assetId }) => ({
            name: fileName ?? uri.split('/').pop(),
            source: await filledScratchFile('picked', (file) => new File(uri).move(file)),
            sourceKind,
            assetId,
        })),
    );
}

/**
 * The library's picker answers only once it has every photo. If it is still at it when the user is
 * back in the app, one item stands for them all, so that the wait shows and can be canceled.
 */
function orWaitInQueue(picking) {
    return new Promise((resolve, reject) => {
        const awaited = {
            name: i18n.t('download.chosenPhotos'),
            sourceKind,
            status: 'downloading',
            progress: null,
            download: () => picking,
        };
        const onceSteady = debounce(
            (state) => state === 'active' && resolve([awaited]),
            HANDOVER_MS,
        );
        const returning = AppState.addEventListener('change', onceSteady);
        picking.then(resolve, reject).then(() => returning.remove());
    });
}

export default {
    canSave: true,
    openSettings: () => Linking.openSettings(),

    async pick() {
        // Up to Android 12 this asks for storage, of which the app declares only the writing half.
        const { granted } = await requestMediaLibraryPermissionsAsync(isAndroid);
        if (!granted) return { denied: true };
        if (deviceModule) return { picks: await pickThroughModule() };
        const picking = pickThroughLibrary(true);
        return { picks: await (isAndroid ? orWaitInQueue(picking) : picking) };
    },

    /** One photo with its source, or undefined if the user cancels. */
    pickOne: async () => (await pickThroughLibrary(false))[0],

    async save(file) {
        const needsNoPermission = isAndroid && Platform.Version >= 30;
        const mayAdd = needsNoPermission || (await requestPermissionsAsync(true, [])).granted;
        if (!mayAdd) throw new KisscutError('photosDenied');
        await withScratchFile(file, ({ uri }) => Asset.create(uri));
    },
};
