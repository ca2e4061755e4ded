import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { useState } from 'react';
import { useQueueStore } from '../QueueContext.js';
import { useOutputOf, useSaving } from '../SavingContext.js';

function commonestPipeline(items) {
    const alike = Object.values(groupBy(items, ({ pipeline }) => JSON.stringify(pipeline.output)));
    return maxBy(alike, 'length')[0].pipeline;
}

/** Gives `[output, change]` for the whole batch, starting from what most of its items ask for. */
export default function useBatchOutput() {
    const { getState } = useQueueStore();
    const { chooseOutput } = useSaving();
    const outputOf = useOutputOf();
    const [output, setOutput] = useState(() => outputOf(commonestPipeline(getState().items)));

    function change(changes) {
        setOutput((before) => ({ ...before, ...changes }));
        chooseOutput(changes);
    }
    return [output, change];
}
