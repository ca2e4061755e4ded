import KisscutError from '../engine/KisscutError.js';

const CAUSES = {
    NotAllowedError: 'save.refused',
    SecurityError: 'save.refused',
    NoModificationAllowedError: 'save.refused',
    QuotaExceededError: 'save.diskFull',
    NotFoundError: 'save.gone',
    // Chromium reports a locked file, a name that is too long and an I/O error alike.
    InvalidStateError: 'save.writeFailed',
    InvalidModificationError: 'save.writeFailed',
};

/** Throws a browser's file error again, as the cause that users are told. */
export function explainWriteError(error) {
    throw error.name in CAUSES ? new KisscutError(CAUSES[error.name]) : error;
}

/** The browser writes beside the file and swaps at the end, so a failure leaves it as it was. */
export const writeWhole = async (handle, bytes) =>
    new Blob([bytes]).stream().pipeTo(await handle.createWritable());

/** Turns the rejection of a dismissed picker into null. */
export const nullIfDismissed = (error) =>
    error.name === 'AbortError' ? null : explainWriteError(error);
