import queueReducer, {
    createItem,
    currentItem,
    EMPTY_QUEUE,
    savedCount,
} from '../../src/state/queueReducer.js';

const add = (...ids) => ({ type: 'add', items: ids.map((id) => createItem(id, { name: id })) });
const after = (...actions) =>
    actions.reduce(queueReducer, queueReducer(EMPTY_QUEUE, add('a', 'b', 'c')));
const setTolerance = (value, gesture) => ({
    type: 'edit',
    changes: { 'bg.tolerance': value },
    gesture,
});
const tolerances = ({ items }) => items.map(({ pipeline }) => pipeline.bg.tolerance);
const [undo, redo] = [{ type: 'undo' }, { type: 'redo' }];

describe('moving through the queue', () => {
    test('a save opens the next item that is still to be saved, going round', () => {
        const queue = after(
            { type: 'failed', id: 'c' },
            { type: 'select', id: 'b' },
            { type: 'saved', id: 'b' },
        );
        expect([queue.currentId, savedCount(queue)]).toEqual(['a', 1]);
    });

    test('a failure moves on only from the item that failed', () => {
        expect(after({ type: 'failed', id: 'a' }).currentId).toBe('b');
        expect(after({ type: 'failed', id: 'b' }).currentId).toBe('a');
    });

    test('removing the open item opens its neighbor, and removing all leaves none', () => {
        const removals = ['a', 'b', 'c'].map((id) => ({ type: 'remove', id }));
        expect(after(removals[0]).currentId).toBe('b');
        expect(after(...removals)).toEqual(EMPTY_QUEUE);
    });

    test('added pictures do not interrupt the one being edited', () => {
        expect(after(add('d')).currentId).toBe('a');
        expect(after({ ...add('d'), select: true }).currentId).toBe('d');
    });

    test('editing a saved item makes it unsaved', () => {
        const queue = after({ type: 'saved', id: 'a' }, { ...setTolerance(5), id: 'a' });
        expect(savedCount(queue)).toBe(0);
    });
});

describe('undo and redo', () => {
    test('a gesture is one step', () => {
        const drags = [
            setTolerance(11, 'drag'),
            setTolerance(12, 'drag'),
            { type: 'endGesture' },
            setTolerance(13, 'drag'),
            setTolerance(14, 'drag'),
        ];
        expect(tolerances(after(...drags, undo))[0]).toBe(12);
        expect(tolerances(after(...drags, undo, undo))[0]).toBe(10);
        expect(tolerances(after(...drags, undo, undo, redo, redo))[0]).toBe(14);
    });

    test('an edit that changes nothing is no step, and a new edit ends redo', () => {
        expect(currentItem(after(setTolerance(10))).past).toEqual([]);
        expect(tolerances(after(setTolerance(20), undo, setTolerance(30), redo))[0]).toBe(30);
    });

    test('each item has its own steps', () => {
        const queue = after(
            setTolerance(20),
            { type: 'select', id: 'b' },
            setTolerance(30),
            undo,
            undo,
        );
        expect(tolerances(queue)).toEqual([20, 10, 10]);
    });

    test('an edit of all items is undone and redone in one step', () => {
        const actions = [setTolerance(20), { ...setTolerance(20), type: 'editAll', group: 'g' }];
        expect(tolerances(after(...actions))).toEqual([20, 20, 20]);
        expect(tolerances(after(...actions, undo))).toEqual([20, 10, 10]);
        expect(tolerances(after(...actions, undo, redo))).toEqual([20, 20, 20]);
    });
});

test('a flip applied to all keeps a straightened item level', () => {
    const { items } = after(
        { type: 'edit', id: 'b', changes: { 'transform.angle': -6 } },
        { type: 'editAll', changes: { 'transform.flipH': true }, group: 'all' },
    );
    expect(items.map(({ pipeline }) => pipeline.transform.angle)).toEqual([0, 6, 0]);
});
