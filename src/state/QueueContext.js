import get from 'lodash/get.js';
import { useMemo } from 'react';
import { DEFAULT_PIPELINE } from '../engine/pipeline.js';
import queueReducer, { currentItem, EMPTY_QUEUE } from './queueReducer.js';
import storeContext from './storeContext.js';

export const [QueueProvider, useQueue, useQueueStore] = storeContext(queueReducer, EMPTY_QUEUE);

const pipelineOf = (queue) => currentItem(queue)?.pipeline ?? DEFAULT_PIPELINE;

/** A part of the open item, or undefined while the queue is empty. */
export const useCurrentItem = (select = (item) => item) =>
    useQueue((queue) => {
        const item = currentItem(queue);
        return item && select(item);
    });

/** A part of the open item's pipeline, by its path or through a function. */
export const usePipeline = (part) =>
    useQueue((queue) =>
        typeof part === 'string' ? get(pipelineOf(queue), part) : part(pipelineOf(queue)),
    );

/**
 * Gives `edit(changes, gesture)` for the open item, where `changes` may be a function of its
 * pipeline. Edits under one gesture name are one undo step, until `endGesture()`.
 */
export function useEdit() {
    const { dispatch, getState } = useQueueStore();
    return useMemo(
        () => ({
            edit(wanted, gesture) {
                const changes =
                    typeof wanted === 'function' ? wanted(pipelineOf(getState())) : wanted;
                dispatch({ type: 'edit', changes, gesture });
            },
            endGesture: () => dispatch({ type: 'endGesture' }),
        }),
        [dispatch, getState],
    );
}
