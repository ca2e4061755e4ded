import { File } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId.js';
import KisscutError from '../../engine/KisscutError.js';
import deviceModule from './deviceModule.js';
import { findWriteErrorCode } from './explainWriteFailure.js';
import { filledScratchFile } from './scratch.js';

const CODES_BY_NATIVE_CODE = { ERR_OFFLINE: 'open.offline', ERR_MISSING_FILE: 'open.unreadable' };

export function explainDownloadFailure(error) {
    if (findWriteErrorCode(error) === 'save.diskFull') throw new KisscutError('save.diskFull');
    throw new KisscutError(CODES_BY_NATIVE_CODE[error.code] ?? 'open.download');
}

/** A pick whose source will be the private copy that `copyTo(file, options)` makes. */
const downloadingPick = (pick, copyTo) => ({
    status: 'downloading',
    progress: null,
    ...pick,
    download: (options) =>
        filledScratchFile('picked', (file) => copyTo(file, options)).then(
            (source) => [{ source }],
            explainDownloadFailure,
        ),
});

/** From the iOS module's pickers, whose downloads report progress and can be stopped. */
export const pickOfToken = (token, pick) =>
    downloadingPick(pick, async (file, { signal, onProgress } = {}) => {
        const id = uniqueId('download');
        const cancel = () => deviceModule.cancelDownload(id);
        const progress = deviceModule.addListener('onDownloadProgress', (event) => {
            if (event.id === id) onProgress?.(event.fraction);
        });
        signal?.addEventListener('abort', cancel);
        try {
            await deviceModule.download(id, token, file.uri);
        } finally {
            progress.remove();
            signal?.removeEventListener('abort', cancel);
        }
    });

/** An Android document, which its provider downloads as it is read. */
export const pickOfDocument = (uri, pick) =>
    downloadingPick(pick, (file) => new File(uri).copy(file));
