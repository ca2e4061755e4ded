import { useEffect, useState } from 'react';
import { useNotices } from './NoticeContext.js';
import { useQueue, useQueueStore } from './QueueContext.js';
import { useServices } from './ServicesContext.js';

/** Phones work on copies of what was picked, which go once the queue is empty and Undo has passed. */
export default function useSourceRelease() {
    const { release } = useServices().files;
    const { subscribe, getState } = useQueueStore();
    const [sources] = useState(() => new Set());
    const isEmpty = useQueue(({ items }) => items.length === 0);
    const mayComeBack = useNotices((notices) => notices.some(({ topic }) => topic === 'removed'));

    useEffect(() => {
        if (!release) return;
        return subscribe(() =>
            getState().items.forEach(({ source }) => source && sources.add(source)),
        );
    }, [release, subscribe, getState, sources]);

    useEffect(() => {
        if (mayComeBack || getState().items.length > 0) return;
        sources.forEach((source) => release(source));
        sources.clear();
    }, [release, getState, sources, isEmpty, mayComeBack]);
}
