import noop from 'lodash/noop.js';
import { nanoid } from 'nanoid/non-secure';
import { useCallback, useEffect, useState } from 'react';
import { useNotices } from '../NoticeContext.js';
import { useQueue, useQueueStore } from '../QueueContext.js';
import { useServices } from '../ServicesContext.js';

const PREFIX = 'original';

async function removeThoseOfClosedWindows({ appWindow, privateFiles }) {
    const copies = await privateFiles.list(PREFIX);
    const openWindows = await appWindow.heldNames();
    for (const { id } of copies) {
        if (!openWindows.some((prefix) => id.startsWith(prefix))) await privateFiles.remove(id);
    }
}

/**
 * Gives `keepCopy(source, bytes)`, after which every item with that source renders from a private
 * copy. The copy goes with the last of them; one that cannot be removed then goes at a later launch.
 */
export default function useOriginalCopies() {
    const { appWindow, privateFiles } = useServices();
    const { dispatch, getState } = useQueueStore();
    const [windowPrefix] = useState(() => `${PREFIX}-${nanoid()}`);
    const [copies] = useState(() => new Set());
    const itemCount = useQueue(({ items }) => items.length);
    const mayComeBack = useNotices((notices) => notices.some(({ topic }) => topic === 'removed'));

    useEffect(() => {
        removeThoseOfClosedWindows({ appWindow, privateFiles }).catch(noop);
        return appWindow.hold(windowPrefix);
    }, [appWindow, privateFiles, windowPrefix]);

    useEffect(() => {
        if (mayComeBack) return;
        for (const copy of copies) {
            if (getState().items.some(({ source }) => source === copy)) continue;
            copies.delete(copy);
            privateFiles.remove(copy).catch(noop);
        }
    }, [privateFiles, getState, copies, itemCount, mayComeBack]);

    return useCallback(
        async (source, bytes) => {
            const copy = await privateFiles.add(bytes, windowPrefix);
            copies.add(copy);
            for (const { id } of getState().items.filter((item) => item.source === source)) {
                dispatch({ type: 'update', id, fields: { source: copy } });
            }
        },
        [privateFiles, dispatch, getState, copies, windowPrefix],
    );
}
