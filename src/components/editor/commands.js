import { currentIndex } from '../../state/queueReducer.js';
import { NEXT_BACKING, opening, toggleComparing } from '../../state/WorkbenchContext.js';
import { scaleBrushSize } from '../background/useBrush.js';
import { PANELS } from '../panels/index.js';

const PAN_POINTS = 60;
const PANS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };

const selectNeighbor =
    (offset) =>
    ({ queue }) => {
        const state = queue.getState();
        queue.dispatch({ type: 'select', id: state.items[currentIndex(state) + offset]?.id });
    };

/** The Editor's keyboard shortcuts: the string that names each, how it is `shown`, and its `keys`. */
export const COMMANDS = [
    { label: 'common.save', shown: '$mod S', keys: ['$mod+s'], run: ({ save }) => save() },
    {
        label: 'start.files',
        shown: '$mod O',
        keys: ['$mod+o'],
        run: ({ fromFiles }) => fromFiles(),
    },
    {
        label: 'common.undo',
        shown: '$mod Z',
        keys: ['$mod+z'],
        run: ({ queue }) => queue.dispatch({ type: 'undo' }),
    },
    {
        label: 'common.redo',
        shown: '$mod ⇧ Z',
        keys: ['$mod+Shift+z', '$mod+y'],
        run: ({ queue }) => queue.dispatch({ type: 'redo' }),
    },
    { label: 'shortcuts.next', shown: 'N', keys: ['n'], run: selectNeighbor(1) },
    { label: 'shortcuts.previous', shown: 'P', keys: ['p'], run: selectNeighbor(-1) },
    {
        label: 'shortcuts.stage',
        shown: `1–${PANELS.length}`,
        keys: PANELS.map((panel, index) => String(index + 1)),
        run: ({ changeWorkbench }, { key }) => changeWorkbench(opening(PANELS[key - 1])),
    },
    {
        label: 'editor.zoomIn',
        shown: '+',
        keys: ['+', 'Shift++', '='],
        run: ({ zoom }) => zoom.zoomIn(),
    },
    { label: 'editor.zoomOut', shown: '−', keys: ['-'], run: ({ zoom }) => zoom.zoomOut() },
    { label: 'editor.fit', shown: '0', keys: ['0'], run: ({ zoom }) => zoom.fit() },
    {
        label: 'shortcuts.actualPixels',
        shown: 'A',
        keys: ['a'],
        run: ({ zoom }) => zoom.showActualPixels(),
    },
    {
        label: 'shortcuts.pan',
        shown: '$mod ←↑↓→',
        keys: Object.keys(PANS).map((key) => `$mod+${key}`),
        run: ({ zoom }, { key }) => zoom.panBy(...PANS[key].map((sign) => sign * PAN_POINTS)),
    },
    {
        label: 'shortcuts.compare',
        shown: 'C',
        keys: ['c'],
        run: ({ changeWorkbench }) => changeWorkbench(toggleComparing),
    },
    {
        label: 'shortcuts.backing',
        shown: 'B',
        keys: ['b'],
        run: ({ changeWorkbench }) =>
            changeWorkbench(({ backing }) => ({ backing: NEXT_BACKING[backing] })),
    },
    {
        label: 'background.sizeName',
        shown: '[ ]',
        keys: ['[', ']'],
        run: ({ changeWorkbench }, { key }) =>
            changeWorkbench(scaleBrushSize(key === '[' ? 0.8 : 1.25)),
    },
    // The tools bind these keys themselves.
    { label: 'shortcuts.nudge', shown: '←↑↓→', keys: [] },
    { label: 'shortcuts.closeTool', shown: 'Esc', keys: [] },
];
