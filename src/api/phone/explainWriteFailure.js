import KisscutError from '../../engine/KisscutError.js';

// Expo passes on only the system's own words, under a code that is the same for every cause.
const CAUSES = {
    'save.diskFull': /ENOSPC|No space left|out of space|enough space/i,
    'save.refused': /EACCES|EROFS|SecurityException|permission|read.only/i,
    'save.gone': /ENOENT|FileNotFound|no such file|n.t exist/i,
};

/** Throws a phone's file error again, as the cause that users are told. */
export default function explainWriteFailure(error) {
    const code = Object.keys(CAUSES).find((cause) => CAUSES[cause].test(error.message));
    throw code ? new KisscutError(code) : error;
}
