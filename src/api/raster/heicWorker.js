import { expose } from 'comlink';
import { ensureInitialized, jsEncodeImage } from 'elheif';

expose(async ({ data, width, height }) => {
    await ensureInitialized();
    const result = jsEncodeImage(
        new Uint8Array(data.buffer, data.byteOffset, data.length),
        width,
        height,
    );
    return result.err ? null : result.data.slice();
});
