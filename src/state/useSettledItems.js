import { useRef } from 'react';
import { useQueue } from './QueueContext.js';
import { currentItem } from './queueReducer.js';

const differsOnlyByGesture = (item, before) =>
    item === before || (item.gesture && item.id === before.id && item.status === before.status);

/** The queue's items, which hold still while a slider or a handle is on the move. */
export default function useSettledItems() {
    const settled = useRef([]);
    return useQueue((queue) => {
        const { items } = queue;
        const holdsStill =
            currentItem(queue)?.gesture &&
            items.length === settled.current.length &&
            items.every((item, at) => differsOnlyByGesture(item, settled.current[at]));
        if (!holdsStill) settled.current = items;
        return settled.current;
    });
}
