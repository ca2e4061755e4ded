import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { isCanceled } from '../engine/KisscutError.js';
import { useServices } from './ServicesContext.js';
import useItemJobs from './useItemJobs.js';

// Rows that scroll past and sliders on the move ask for nothing.
const SETTLE_MS = 250;

/** A small render of an item's result, for as long as it is shown: `{ frame, error }`. */
export default function useThumbnail({ id, pipeline, source }, side) {
    const { engine, limits } = useServices();
    const runJob = useItemJobs();
    const [outcome, setOutcome] = useState({});

    useEffect(() => {
        if (!source) return;
        const controller = new AbortController();
        const { signal } = controller;
        const width = PixelRatio.getPixelSizeForLayoutSize(side);
        const { draftPixels } = limits;
        const request = { box: { width, height: width }, draftPixels, pipeline, canWait: true };
        const timer = setTimeout(async () => {
            try {
                const frame = await runJob('preview', id, request, { signal });
                if (signal.aborted) engine.dismiss(frame.uri);
                else setOutcome({ id, frame });
            } catch (error) {
                if (!isCanceled(error)) setOutcome({ id, error });
            }
        }, SETTLE_MS);
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [engine, limits, runJob, id, pipeline, source, side]);

    const uri = outcome.frame?.uri;
    useEffect(() => () => uri && engine.dismiss(uri), [engine, uri]);

    return outcome.id === id ? outcome : {};
}
