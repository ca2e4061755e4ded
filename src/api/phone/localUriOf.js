import { Asset } from 'expo-asset';

/**
 * The file URI of a bundled asset. In Android's release build `fromModule` marks an image as
 * downloaded and returns a resource name, so a new Asset is needed to copy it to a file.
 */
export default async function localUriOf(assetModule) {
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    return localUri;
}
