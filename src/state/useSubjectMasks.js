import memoize from 'lodash/memoize.js';
import { useSyncExternalStore } from 'react';
import withSubjectMasks from '../engine/subject/withSubjectMasks.js';
import { useServices } from './ServicesContext.js';
import { createStore } from './storeContext.js';

const subjectMasksOf = memoize(({ engine, segmenter }) => {
    const store = createStore((state, changes) => ({ ...state, ...changes }), {
        isAvailable: false,
        model: null,
        isChangingModel: false,
        /** How far the search for each item's mask has come, while there is one. */
        progress: {},
    });
    const masks = withSubjectMasks(engine, segmenter, (id, fraction) =>
        store.dispatch({ progress: { ...store.getState().progress, [id]: fraction } }),
    );

    async function changeModel(change) {
        store.dispatch({ isChangingModel: true });
        try {
            await change();
            masks.forget();
            store.dispatch(await segmenter.status());
        } finally {
            store.dispatch({ isChangingModel: false });
        }
    }

    // A browser that refuses private files has no model, and says why when one is added.
    segmenter.status().then(store.dispatch, () => {});
    return {
        ...masks,
        store,
        addModel: (source) => changeModel(() => segmenter.addModel(source)),
        removeModel: () => changeModel(segmenter.removeModel),
    };
});

/** The app's one engine with subject masks: `run`, `cancel(itemId)`, `addModel`, `removeModel`. */
export default function useSubjectMasks() {
    return subjectMasksOf(useServices());
}

export function useSubjectState(select) {
    const { subscribe, getState } = useSubjectMasks().store;
    return useSyncExternalStore(subscribe, () => select(getState()));
}

export const useHasSubject = () => useSubjectState(({ isAvailable }) => isAvailable);
