import { useIsFocused } from '@react-navigation/native';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { usePipeline, useQueueStore } from '../QueueContext.js';
import { useOutputOf, useSaving } from '../SavingContext.js';

function findMostCommonOutput({ items }) {
    const outputs = items.map(({ pipeline }) => pipeline.output);
    const groups = groupBy(outputs, (output) => JSON.stringify(output));
    return maxBy(Object.values(groups), 'length')[0];
}

/** Returns `[output, changeOutput]` for the whole batch. It starts as that of most of its items. */
export default function useBatchOutput() {
    const { getState } = useQueueStore();
    const { chooseOutput } = useSaving();
    const outputOf = useOutputOf();
    const [itemOutput, setItemOutput] = useState(() => findMostCommonOutput(getState()));
    const [overrides, setOverrides] = useState({});

    // A touch-up can apply another preset to all items, and Undo in a toast can take one back.
    const isFocused = useIsFocused();
    const openOutputJson = usePipeline((pipeline) => JSON.stringify(pipeline.output));
    useEffect(() => {
        if (isFocused && getState().items.length > 0)
            setItemOutput(findMostCommonOutput(getState()));
    }, [getState, isFocused, openOutputJson]);

    const output = useMemo(
        () => ({ ...outputOf({ output: itemOutput }), ...overrides }),
        [outputOf, itemOutput, overrides],
    );
    const changeOutput = useCallback(
        (changes) => {
            setOverrides((before) => ({ ...before, ...changes }));
            chooseOutput(changes);
        },
        [chooseOutput],
    );
    return [output, changeOutput];
}
