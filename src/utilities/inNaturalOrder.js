const collator = new Intl.Collator(undefined, { numeric: true });

/** A copy that is sorted by `name`, with 2 before 10. */
export default function inNaturalOrder(things) {
    return [...things].sort((a, b) => collator.compare(a.name, b.name));
}
