import { useQueueStore } from '../QueueContext.js';
import { currentItem } from '../queueReducer.js';
import { useOutputOf } from '../SavingContext.js';
import { lookOf, withoutUnusedPictures } from './look.js';

/** Returns `captureLook(stages)`: the open item's look, with the output that Save would use. */
export default function useCaptureLook() {
    const { getState } = useQueueStore();
    const outputOf = useOutputOf();
    return function captureLook(stages) {
        const { pipeline } = currentItem(getState());
        return lookOf({ ...withoutUnusedPictures(pipeline), output: outputOf(pipeline) }, stages);
    };
}
