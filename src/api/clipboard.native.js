import { fromByteArray } from 'base64-js';
import { setImageAsync, setStringAsync } from 'expo-clipboard';

export default {
    copyText: async (text) => setStringAsync(await text),
    copyPicture: async (bytes) => setImageAsync(fromByteArray(await bytes)),
};
