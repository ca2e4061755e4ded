import { useEffect, useState } from 'react';
import SaveSheet from '../components/save/SaveSheet.js';
import { useQueue, useQueueStore } from '../state/QueueContext.js';
import { itemById } from '../state/queueReducer.js';

export default function Save({ navigation }) {
    const { dispatch, getState } = useQueueStore();
    // The queue moves on while this screen is still sliding away.
    const [id] = useState(() => getState().currentId);
    const item = useQueue((queue) => itemById(queue, id));

    // All that is chosen in one visit is one step to undo.
    useEffect(() => () => dispatch({ type: 'endGesture' }), [dispatch]);

    // A write that has begun is finished, even if the user leaves meanwhile.
    const leave = () => navigation.isFocused() && navigation.goBack();

    // Undo in a toast can remove the item.
    const isRemoved = useQueue((queue) => queue.items.length > 0 && !itemById(queue, id));
    useEffect(() => {
        if (isRemoved) navigation.goBack();
    }, [navigation, isRemoved]);

    return item ? <SaveSheet item={item} onSaved={leave} /> : null;
}
