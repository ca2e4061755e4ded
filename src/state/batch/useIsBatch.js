import { useQueue } from '../QueueContext.js';

export default function useIsBatch() {
    return useQueue(({ items }) => items.length > 1);
}
