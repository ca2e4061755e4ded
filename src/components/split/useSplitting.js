import difference from 'lodash/difference.js';
import { useTranslation } from 'react-i18next';
import { baseName } from '../../engine/formats/fileNames.js';
import tilePipeline from '../../engine/splitting/tilePipeline.js';
import { useQueueStore } from '../../state/QueueContext.js';
import { currentIndex, currentItem } from '../../state/queueReducer.js';
import useQueueActions from '../../state/useQueueActions.js';
import useUndoOffer from '../../state/useUndoOffer.js';
import { opening, useChangeWorkbench } from '../../state/WorkbenchContext.js';

function createTilePicks({ name, source, sourceKind, file, pipeline }, searchResult, rects) {
    const stem = baseName(name);
    const extension = name.slice(stem.length);
    const digitCount = Math.max(2, String(rects.length).length);
    return rects.map((rect, index) => ({
        name: `${stem}-${String(index + 1).padStart(digitCount, '0')}${extension}`,
        source,
        sourceKind,
        file,
        status: 'ready',
        pipeline: tilePipeline(pipeline, file, searchResult, rect),
    }));
}

/** Returns `splitSheet(searchResult, rects)`, which queues tiles after the open item. */
export default function useSplitting() {
    const { t } = useTranslation();
    const { dispatch, getState } = useQueueStore();
    const { addPicks } = useQueueActions();
    const changeWorkbench = useChangeWorkbench();
    const offerUndo = useUndoOffer();

    function undoSplit(sheet, tiles) {
        dispatch({ type: 'update', id: sheet.id, fields: { status: sheet.status } });
        dispatch({ type: 'select', id: sheet.id });
        tiles.forEach(({ id }) => dispatch({ type: 'remove', id }));
        changeWorkbench(opening({ id: 'split', tool: 'split' }));
    }

    return function splitSheet(searchResult, rects) {
        const queue = getState();
        const sheet = currentItem(queue);
        addPicks(createTilePicks(sheet, searchResult, rects), {
            at: currentIndex(queue) + 1,
            select: true,
        });
        const tiles = difference(getState().items, queue.items);
        // `addPicks` adds nothing to a full queue, and reports that itself.
        if (tiles.length === 0) return;

        dispatch({ type: 'update', id: sheet.id, fields: { status: 'split' } });
        changeWorkbench(opening({ id: 'background' }));
        const notice = { text: t('split.added', { count: tiles.length }), tone: 'success' };
        offerUndo(notice, {
            undo: () => undoSplit(sheet, tiles),
            // Undo removes the tiles, so it is offered only until one of them is edited or saved.
            canUndo: () => difference(tiles, getState().items).length === 0,
        });
    };
}
