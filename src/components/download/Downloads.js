import { useEffect, useState } from 'react';
import { useQueue } from '../../state/QueueContext.js';
import useDownloads from '../../state/useDownloads.js';
import useSourceRelease from '../../state/useSourceRelease.js';
import DownloadSheet from './DownloadSheet.js';

// No picker says what is in the cloud. What is on the device arrives sooner than this.
const LOCAL_COPY_MS = 600;

/** Runs the downloads, and shows the sheet from the first slow one until none is left. */
export default function Downloads() {
    useSourceRelease();
    const item = useDownloads();
    const id = item?.id;
    const holdsUpWork = useQueue(({ currentId }) => currentId === id);
    const [isSlow, setSlow] = useState(false);
    const [isPutAway, setPutAway] = useState(false);

    useEffect(() => {
        if (!id) {
            setSlow(false);
            setPutAway(false);
            return;
        }
        const timer = setTimeout(() => setSlow(true), LOCAL_COPY_MS);
        return () => clearTimeout(timer);
    }, [id]);

    if (!item || !isSlow || (isPutAway && !holdsUpWork)) return null;
    return <DownloadSheet item={item} onPutAway={holdsUpWork ? null : () => setPutAway(true)} />;
}
