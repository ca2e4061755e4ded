// A sheet that was split is saved as its tiles.
export const getBatchItems = ({ items }) => items.filter(({ status }) => status !== 'split');

/**
 * One `{ id, item, isChecked, uri, size, doubt, error }` per item, from its review and from the
 * `failures` of the last save. Both are valid only for the pipeline that they were made with.
 */
export function createBatchEntries(items, reviews, failures) {
    return items.map((item) => {
        const { id, pipeline, status } = item;
        const findValid = (records) =>
            records.get(id)?.pipeline === pipeline ? records.get(id) : undefined;
        const review = findValid(reviews);
        // A draft can fail where the full-size pass did not.
        const reviewError = status === 'saved' ? undefined : review?.error;
        const error = item.error ?? findValid(failures)?.error ?? reviewError;
        return { ...review, id, item, error, isChecked: Boolean(review ?? error) };
    });
}

/** Whether a review or an entry needs the user's attention. */
export const isFlagged = ({ doubt, error }) => Boolean(doubt ?? error);
