import { asKisscutError } from '../engine/KisscutError.js';

/** The cause of a failure, in the user's language. */
export default function describeError(error, t) {
    const { code, details } = asKisscutError(error);
    return t(`errors.${code}`, details);
}
