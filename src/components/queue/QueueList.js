import { useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useQueue, useQueueStore } from '../../state/QueueContext.js';
import { currentIndex } from '../../state/queueReducer.js';
import useSettledItems from '../../state/useSettledItems.js';
import QueueRow from './QueueRow.js';

export default function QueueList({ horizontal = false, onSelected }) {
    const { dispatch } = useQueueStore();
    // The open picture is drawn first; the rows follow.
    const items = useDeferredValue(useSettledItems(), []);
    const currentId = useQueue((queue) => queue.currentId);
    const index = useQueue(currentIndex);
    const list = useRef(null);

    const select = useCallback(
        (id) => {
            dispatch({ type: 'select', id });
            onSelected?.();
        },
        [dispatch, onSelected],
    );

    const isListed = index >= 0 && index < items.length;
    useEffect(() => {
        if (isListed) list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, [index, isListed]);

    return (
        <FlatList
            ref={list}
            horizontal={horizontal}
            data={items}
            extraData={currentId}
            windowSize={3}
            contentContainerStyle={styles.rows}
            onScrollToIndexFailed={({ averageItemLength }) =>
                list.current.scrollToOffset({ offset: averageItemLength * index, animated: false })
            }
            renderItem={({ item }) => (
                <QueueRow
                    item={item}
                    isCurrent={item.id === currentId}
                    inFilmstrip={horizontal}
                    onSelect={select}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    rows: { paddingHorizontal: 8, paddingVertical: 4 },
});
