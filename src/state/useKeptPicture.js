import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { DEFAULT_PIPELINE } from '../engine/pipeline.js';
import { useReportError } from './NoticeContext.js';
import presetPictures from './presets/presetPictures.js';
import { useServices } from './ServicesContext.js';

/** The ways to choose a backdrop or watermark. `onKept` gets the id of the app's own copy. */
export function usePictureChoices(onKept) {
    const services = useServices();
    const { files, photos } = services;
    const report = useReportError();
    const { t } = useTranslation();

    async function keep(pick) {
        if (!pick) return;
        try {
            onKept(await presetPictures(services).keep(await files.readBytes(pick.source)));
        } catch (error) {
            report(error, t('queue.couldNotOpen', { name: pick.name }));
        }
    }

    return {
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
