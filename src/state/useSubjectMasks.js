import memoize from 'lodash/memoize.js';
import { useSyncExternalStore } from 'react';
import withSubjectMasks from '../engine/subject/withSubjectMasks.js';
import { useServices } from './ServicesContext.js';
import { createStore } from './storeContext.js';

const getSubjectStore = memoize(({ engine, segmenter }) => {
    const createMasks = () =>
        withSubjectMasks(engine, segmenter, (id, fraction) =>
            store.dispatch({ progress: { ...store.getState().progress, [id]: fraction } }),
        );
    const store = createStore((state, changes) => ({ ...state, ...changes }), {
        isAvailable: false,
        model: null,
        isChangingModel: false,
        masks: createMasks(),
        /** The completed fraction of each item's running mask search, by item id. */
        progress: {},
    });

    async function changeModel(change) {
        store.dispatch({ isChangingModel: true });
        try {
            await change();
            // New `masks` drop the old model's cache and make the preview render again.
            store.dispatch({ ...(await segmenter.getStatus()), masks: createMasks() });
        } finally {
            store.dispatch({ isChangingModel: false });
        }
    }

    // A browser that denies private files has no model, and reports why when one is added.
    segmenter.getStatus().then(store.dispatch, () => {});
    return {
        ...store,
        addModel: (source) => changeModel(() => segmenter.addModel(source)),
        removeModel: () => changeModel(segmenter.removeModel),
    };
});

/** Returns the store of the Segmenter's state, with `addModel(source)` and `removeModel()`. */
export const useSubjectStore = () => getSubjectStore(useServices());

export function useSubjectState(select) {
    const { subscribe, getState } = useSubjectStore();
    return useSyncExternalStore(subscribe, () => select(getState()));
}

export const useHasSubject = () => useSubjectState(({ isAvailable }) => isAvailable);

/** Returns the engine with subject masks: `run` and `cancel(itemId)`. */
export default function useSubjectMasks() {
    return useSubjectState(({ masks }) => masks);
}
