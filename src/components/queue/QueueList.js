import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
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
    const textGrowth = Math.max(1, useWindowDimensions().fontScale);
    const rowLength = (horizontal ? 200 : 74) * textGrowth;
    const list = useRef(null);

    const select = useCallback(
        (id) => {
            dispatch({ type: 'select', id });
            onSelected?.();
        },
        [dispatch, onSelected],
    );

    const [listLength, setListLength] = useState(0);
    const isListed = index >= 0 && index < items.length && listLength > rowLength * index;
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
            onContentSizeChange={(width, height) => setListLength(horizontal ? width : height)}
            contentContainerStyle={styles.rows}
            getItemLayout={(data, at) => ({ index: at, length: rowLength, offset: rowLength * at })}
            renderItem={({ item }) => (
                <QueueRow
                    item={item}
                    isCurrent={item.id === currentId}
                    inFilmstrip={horizontal}
                    length={rowLength}
                    onSelect={select}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    rows: { paddingHorizontal: 8, paddingVertical: 4 },
});
