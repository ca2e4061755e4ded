import findKey from 'lodash/findKey.js';
import KisscutError from '../../engine/KisscutError.js';

// Our iOS module reports a code. Expo's libraries report only the system's message.
const ERROR_PATTERNS = {
    'save.diskFull': /ERR_DISK_FULL|ENOSPC|No space left|out of space|enough space/i,
    'save.refused': /ERR_ACCESS_DENIED|EACCES|EROFS|SecurityException|permission|read.only/i,
    'save.gone': /ERR_MISSING_FILE|ENOENT|FileNotFound|no such file|n.t exist/i,
};

export const findWriteErrorCode = ({ code, message }) =>
    findKey(ERROR_PATTERNS, (pattern) => pattern.test(`${code} ${message}`));

/** Rethrows a native file error as a KisscutError, if its cause is known. */
export default function explainWriteFailure(error) {
    const code = findWriteErrorCode(error);
    throw code ? new KisscutError(code) : error;
}
