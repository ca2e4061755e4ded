import PQueue from 'p-queue';
import storedRecord from '../storedRecord.js';
import presetsRecord from './presetsRecord.js';
import presetsReducer from './presetsReducer.js';

/**
 * Keeps the presets in memory and the storage in step. A change shows at once. Until the storage has
 * taken it, it is replayed on whatever is read, so neither a failed write nor another window
 * loses it.
 */
export default function createPresetKeeper(dispatch, storage) {
    const record = storedRecord(storage, presetsRecord);
    const turns = new PQueue({ concurrency: 1 });
    const unstored = [];

    const show = (stored) =>
        dispatch({ type: 'loaded', ...unstored.reduce(presetsReducer, stored) });

    async function write() {
        const actions = [...unstored];
        const stored = await record.update((found) => actions.reduce(presetsReducer, found));
        unstored.splice(0, actions.length);
        show(stored);
    }

    return {
        load: () => turns.add(async () => show(await record.load())),
        change(...actions) {
            actions.forEach((action) => dispatch(action));
            unstored.push(...actions);
            return turns.add(write);
        },
    };
}
