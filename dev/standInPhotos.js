import files, { pickOfFile } from '../src/api/files.web.js';
import { createFreeNames } from '../src/engine/formats/fileNames.js';
import KisscutError from '../src/engine/KisscutError.js';
import { createStore } from '../src/state/storeContext.js';
import { SAMPLES } from '../src/utilities/samples.js';

const DOWNLOAD_STEPS = 50;
const STEP_MS = 120;

export const phone = createStore((state, changes) => ({ ...state, ...changes }), {
    photos: [
        ...SAMPLES,
        {
            name: 'lemon.png',
            asset: require('../assets/backgrounds/lemon-before.png'),
            inCloud: true,
        },
        {
            name: 'lost.png',
            asset: require('../assets/icons/icon.png'),
            inCloud: true,
            fails: true,
        },
    ],
    /** Null until the user has been asked. */
    hasAccess: null,
    isOffline: false,
    /** The system's dialog on screen: `{ name, answer }` and its props. */
    dialog: null,
});

async function ask(name, props) {
    const reply = await new Promise((answer) =>
        phone.dispatch({ dialog: { name, answer, ...props } }),
    );
    phone.dispatch({ dialog: null });
    return reply;
}

async function requestAccess() {
    const hasAccess = phone.getState().hasAccess ?? (await ask('permission'));
    phone.dispatch({ hasAccess });
    return hasAccess;
}

async function localPickOf(photo) {
    const pick = photo.file ? pickOfFile(photo.file) : await files.pickOfAsset(photo);
    return { ...pick, sourceKind: 'photos', assetId: photo.name };
}

const cloudPickOf = (photo) => ({
    name: photo.name,
    sourceKind: 'photos',
    status: 'downloading',
    async download({ signal, onProgress }) {
        for (let step = 0; step <= DOWNLOAD_STEPS; step++) {
            if (signal.aborted) throw new KisscutError('canceled');
            if (phone.getState().isOffline) throw new KisscutError('open.offline');
            if (photo.fails && step > DOWNLOAD_STEPS / 3) throw new KisscutError('open.download');
            onProgress(step / DOWNLOAD_STEPS);
            await new Promise((resume) => setTimeout(resume, STEP_MS));
        }
        return [await localPickOf(photo)];
    },
});

const pickOf = (photo) => (photo.inCloud ? cloudPickOf(photo) : localPickOf(photo));

/** Stands in for a phone's photo library, which a browser does not have. */
export default {
    canSave: true,
    openSettings: () => ask('settings'),

    async pick() {
        if (!(await requestAccess())) return { denied: true };
        const chosen = await ask('library', { photos: phone.getState().photos, multiple: true });
        return { picks: await Promise.all(chosen.map(pickOf)) };
    },

    async pickOne() {
        const photos = phone.getState().photos.filter(({ inCloud }) => !inCloud);
        const [photo] = await ask('library', { photos });
        return photo && localPickOf(photo);
    },

    async save({ name: wanted, bytes, type }) {
        if (!(await requestAccess())) throw new KisscutError('photosDenied');
        const { photos } = phone.getState();
        const name = createFreeNames(photos.map((photo) => photo.name))(wanted);
        const file = new File([bytes], name, { type });
        phone.dispatch({ photos: [{ name, file, asset: URL.createObjectURL(file) }, ...photos] });
    },
};
