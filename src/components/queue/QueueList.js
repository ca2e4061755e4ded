import clamp from 'lodash/clamp.js';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useQueue, useQueueStore } from '../../state/QueueContext.js';
import { currentIndex } from '../../state/queueReducer.js';
import useSettledItems from '../../state/useSettledItems.js';
import { useFontScale } from '../../styles/fontScale';
import { createArrowKeyHandler } from '../../utilities/pointerAndKeys';
import QueueRow from './QueueRow.js';
import useVisibleItems from './useVisibleItems.js';

const PADDING = 6;

export default function QueueList({ horizontal = false, onSelected }) {
    const { dispatch } = useQueueStore();
    // The open picture is drawn first; the rows follow.
    const items = useDeferredValue(useSettledItems(), []);
    const currentId = useQueue((queue) => queue.currentId);
    const openIndex = useQueue(currentIndex);
    const onViewableItemsChanged = useVisibleItems();
    const rowLength = (horizontal ? 200 : 74) * Math.max(1, useFontScale());
    const [axis, dimension] = horizontal ? ['x', 'width'] : ['y', 'height'];

    const selectItem = useCallback(
        (id) => {
            dispatch({ type: 'select', id });
            onSelected?.();
        },
        [dispatch, onSelected],
    );

    const list = useRef(null);
    const scrollOffset = useRef(0);
    const [viewportLength, setViewportLength] = useState(0);
    const [contentLength, setContentLength] = useState(0);
    const openRowStart = rowLength * openIndex;
    const canScroll = viewportLength > 0 && contentLength > openRowStart + rowLength;

    // Scrolls no further than it takes to show the open row, so a pressed row stays in place.
    useEffect(() => {
        if (!canScroll) return;
        const minOffset = openRowStart + rowLength + 2 * PADDING - viewportLength;
        const offset = clamp(scrollOffset.current, minOffset, openRowStart);
        list.current.scrollToOffset({ offset, animated: false });
    }, [canScroll, openRowStart, rowLength, viewportLength]);

    return (
        <FlatList
            ref={list}
            horizontal={horizontal}
            data={items}
            extraData={currentId}
            onKeyDown={createArrowKeyHandler({ role: 'button', wraps: false })}
            windowSize={3}
            onViewableItemsChanged={onViewableItemsChanged}
            onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset[axis])}
            onLayout={({ nativeEvent }) => setViewportLength(nativeEvent.layout[dimension])}
            onContentSizeChange={(width, height) => setContentLength(horizontal ? width : height)}
            contentContainerStyle={styles.rows}
            getItemLayout={(data, index) => ({
                index,
                length: rowLength,
                offset: PADDING + rowLength * index,
            })}
            renderItem={({ item }) => (
                <QueueRow
                    item={item}
                    isCurrent={item.id === currentId}
                    inFilmstrip={horizontal}
                    length={rowLength}
                    onSelect={selectItem}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    rows: { padding: PADDING },
});
