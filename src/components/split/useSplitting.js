import { baseName } from '../../engine/formats/fileNames.js';
import tilePipeline from '../../engine/splitting/tilePipeline.js';
import { useQueueStore } from '../../state/QueueContext.js';
import { currentIndex, currentItem } from '../../state/queueReducer.js';
import useQueueActions from '../../state/useQueueActions.js';
import { opening, useChangeWorkbench } from '../../state/WorkbenchContext.js';

/** Gives `split(found, rects)`, which queues tiles behind the open sheet and opens the first. */
export default function useSplitting() {
    const { dispatch, getState } = useQueueStore();
    const { addPicks } = useQueueActions();
    const changeWorkbench = useChangeWorkbench();

    return function split(found, rects) {
        const { id, name, source, sourceKind, file, pipeline } = currentItem(getState());
        const base = baseName(name);
        const digits = Math.max(2, String(rects.length).length);
        const picks = rects.map((rect, at) => ({
            name: `${base}-${String(at + 1).padStart(digits, '0')}${name.slice(base.length)}`,
            source,
            sourceKind,
            file,
            status: 'ready',
            isTile: true,
            pipeline: tilePipeline(pipeline, file, found, rect),
        }));
        addPicks(picks, { at: currentIndex(getState()) + 1, select: true });
        dispatch({ type: 'update', id, fields: { status: 'split' } });
        changeWorkbench(opening({ id: 'transform' }));
    };
}
