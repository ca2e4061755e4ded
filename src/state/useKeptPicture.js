import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { DEFAULT_PIPELINE } from '../engine/pipeline.js';
import { useReportError } from './NoticeContext.js';
import presetPictures from './presets/presetPictures.js';
import { useQueueStore } from './QueueContext.js';
import { useServices } from './ServicesContext.js';

/** The ways to choose a backdrop or watermark. The setting at `path` gets the id of the app's copy. */
export function usePictureChoices(path) {
    const services = useServices();
    const { files, photos } = services;
    const { dispatch, getState } = useQueueStore();
    const report = useReportError();
    const { t } = useTranslation();
    const [isCopying, setCopying] = useState(false);

    async function keep(pick) {
        if (!pick) return;
        // The user may open another item while a large photo is being copied.
        const { currentId } = getState();
        setCopying(true);
        try {
            const copyId = await presetPictures(services).keep(await files.readBytes(pick.source));
            dispatch({ type: 'edit', id: currentId, changes: { [path]: copyId } });
        } catch (error) {
            report(error, t('queue.couldNotOpen', { name: pick.name }));
        }
        setCopying(false);
    }

    return {
        isCopying,
        fromFiles: () => files.pickOne('image/*').then(keep, report),
        fromPhotos: photos.pickOne && (() => photos.pickOne().then(keep, report)),
    };
}

/** A small view of a kept picture, once there is one. */
export function useKeptPictureUri(source, side) {
    const { engine } = useServices();
    const [view, setView] = useState(null);

    useEffect(() => {
        if (!source) return;
        const width = PixelRatio.getPixelSizeForLayoutSize(side);
        const request = {
            id: source,
            source,
            pipeline: DEFAULT_PIPELINE,
            box: { width, height: width },
        };
        // The item's own preview says so when this picture cannot be opened.
        const made = engine.run('preview', request).catch(() => null);
        let isWanted = true;
        made.then((frame) => isWanted && setView(frame));
        return () => {
            isWanted = false;
            made.then((frame) => frame && engine.dismiss(frame.uri));
        };
    }, [engine, source, side]);

    return view?.uri;
}
