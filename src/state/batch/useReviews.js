import throttle from 'lodash/throttle.js';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useServices } from '../ServicesContext.js';
import useItemJobs from '../useItemJobs.js';
import createReviewer from './createReviewer.js';

const SIDE = 192;
const REFRESH_MS = 200;

/** Gives `[reviews, reviewer]`; see createReviewer.js. */
export default function useReviews() {
    const { engine, limits } = useServices();
    const runJob = useItemJobs();
    const [reviews, setReviews] = useState(new Map());

    const reviewer = useMemo(() => {
        const width = PixelRatio.getPixelSizeForLayoutSize(SIDE);
        const { draftPixels, jobsAtOnce } = limits;
        const request = { box: { width, height: width }, draftPixels, canWait: true };
        return createReviewer({
            render: ({ id, pipeline }, signal) =>
                runJob('preview', id, { ...request, pipeline }, { signal }),
            dismiss: engine.dismiss,
            atOnce: jobsAtOnce,
            onChange: throttle(
                (latest) => startTransition(() => setReviews(new Map(latest))),
                REFRESH_MS,
            ),
        });
    }, [engine, limits, runJob]);

    useEffect(() => reviewer.stop, [reviewer]);

    return [reviews, reviewer];
}
