/** A failure that users are told about: `errors.<code>` is its message, filled from `details`. */
export default class KisscutError extends Error {
    constructor(code, details = {}) {
        super(`${code} ${JSON.stringify(details)}`);
        this.name = 'KisscutError';
        this.code = code;
        this.details = details;
    }
}

export const asKisscutError = (error) =>
    error instanceof KisscutError
        ? error
        : new KisscutError('unexpected', { cause: error?.message ?? String(error) });

export const isCanceled = (error) => error?.code === 'canceled';

/** Whether the item's own file is at fault, so that no change of settings can help. */
export const isOpenFailure = (error) => asKisscutError(error).code.startsWith('open.');
