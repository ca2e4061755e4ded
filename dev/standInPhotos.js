import files from '../src/api/files';
import { createStore } from '../src/state/storeContext.js';
import { SAMPLES } from '../src/utilities/samples.js';

export const library = createStore((state, changes) => ({ ...state, ...changes }), {
    photos: SAMPLES,
    finishPicking: null,
});

const pickOf = async (photo) => ({ ...(await files.pickOfAsset(photo)), sourceKind: 'photos' });

/** Stands in for a phone's photo library, which a browser does not have. */
export default {
    canSave: false,
    async pick() {
        const chosen = await new Promise((finishPicking) => library.dispatch({ finishPicking }));
        library.dispatch({ finishPicking: null });
        return { picks: await Promise.all(chosen.map(pickOf)) };
    },
};
