import { useIsFocused } from '@react-navigation/native';
import debounce from 'lodash/debounce.js';
import { useEffect, useState } from 'react';
import { useReviewer } from '../../state/ReviewsContext.js';

// Items that scroll past start no render.
const SCROLL_DEBOUNCE_MS = 120;

/**
 * Returns the `onViewableItemsChanged` of a FlatList whose entries have a queue item's `id`.
 * While its screen is focused, the visible items get their thumbnails first.
 */
export default function useVisibleItems() {
    const reviewer = useReviewer();
    const isFocused = useIsFocused();
    const [visibleIds, setVisibleIds] = useState([]);
    const [onViewableItemsChanged] = useState(() =>
        debounce(
            ({ viewableItems }) => setVisibleIds(viewableItems.map(({ item }) => item.id)),
            SCROLL_DEBOUNCE_MS,
        ),
    );
    useEffect(() => onViewableItemsChanged.cancel, [onViewableItemsChanged]);

    useEffect(() => {
        if (isFocused) reviewer.setVisibleIds(visibleIds);
    }, [reviewer, isFocused, visibleIds]);

    useEffect(() => {
        if (isFocused) return () => reviewer.setVisibleIds([]);
    }, [reviewer, isFocused]);

    return onViewableItemsChanged;
}
