import { Asset } from 'expo-asset';

/**
 * The file of a bundled asset. Asked by its URI, since in Android's release build `fromModule`
 * calls a picture downloaded and gives the name of a resource, which is no file.
 */
export default async function localUriOf(asset) {
    const { localUri } = await Asset.fromURI(Asset.fromModule(asset).uri).downloadAsync();
    return localUri;
}
