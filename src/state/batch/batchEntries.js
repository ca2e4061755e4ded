import sortBy from 'lodash/sortBy.js';

/**
 * What the batch screen knows of each item: `{ item, isChecked, uri, size, doubt, error }`, from
 * its review and from the `failures` of the last save. Both hold only for the pipeline they had.
 */
export function batchEntries(items, reviews, failures) {
    return items.map((item) => {
        const fresh = (found) => (found?.pipeline === item.pipeline ? found : undefined);
        const review = fresh(reviews.get(item.id));
        // A draft can fail where the full-size pass did not.
        const expected = item.status === 'saved' ? undefined : review?.error;
        const error = item.error ?? fresh(failures.get(item.id))?.error ?? expected;
        return { ...review, item, error, isChecked: Boolean(review ?? error) };
    });
}

export const needsLook = ({ doubt, error }) => Boolean(doubt ?? error);

export const idsNeedingLook = (entries) =>
    new Set(entries.filter(needsLook).map(({ item }) => item.id));

/** The entries with these ids, then the others, each in queue order. */
export const withFirst = (ids, entries) => sortBy(entries, ({ item }) => !ids.has(item.id));
