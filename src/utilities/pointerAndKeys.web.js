import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';

export const hasKeyboard = true;

export const COMMAND_KEY = /Mac|iP/.test(navigator.platform) ? '⌘' : 'Ctrl';

// A field has no use for these, and the browser would save or replace the page.
const FILE_BINDINGS = ['$mod+s', '$mod+o'];

/** Runs `{ '$mod+z': undo }` while enabled, unless the keys go to a field or a dialog. */
export function useShortcuts(actions, enabled) {
    const bindings = Object.keys(actions).join(' ');
    const runAction = useEffectEvent((keys, event) => {
        if (event.defaultPrevented || event.target.closest?.('[aria-modal]')) return;
        if (event.target.closest?.('input, textarea') && !FILE_BINDINGS.includes(keys)) return;
        event.preventDefault();
        actions[keys](event);
    });
    useEffect(() => {
        if (!enabled) return;
        const subscriptions = bindings.split(' ').map((keys) => {
            // TextInput stops its key events from bubbling.
            const options = { capture: FILE_BINDINGS.includes(keys) };
            return tinykeys(window, { [keys]: (event) => runAction(keys, event) }, options);
        });
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [bindings, enabled]);
}

const WHEEL_RATE = 0.002;
const PINCH_RATE = 0.01;

/** Calls `onZoom(factor, point)` for the wheel, or a pinch on a trackpad, over a view. */
export function useWheelZoom(viewRef, onZoom) {
    const zoom = useEffectEvent(onZoom);
    useEffect(() => {
        const element = viewRef.current;
        const listener = (event) => {
            event.preventDefault();
            const { left, top } = element.getBoundingClientRect();
            const factor = Math.exp(-event.deltaY * (event.ctrlKey ? PINCH_RATE : WHEEL_RATE));
            zoom(factor, { x: event.clientX - left, y: event.clientY - top });
        };
        element.addEventListener('wheel', listener, { passive: false });
        return () => element.removeEventListener('wheel', listener);
    }, [viewRef]);
}

/** The `tabIndex` of an item in a group that is a single tab stop. */
export const getRovingTabIndex = (isTabStop) => (isTabStop ? 0 : -1);

/**
 * Returns an `onKeyDown` for a group, which moves focus among its enabled items of `role` on the
 * arrow keys, Home and End. `onMove` gets the index of the newly focused item among all items.
 */
export function createArrowKeyHandler({ role, columnCount = 1, wraps = true, onMove }) {
    return function handleArrowKey(event) {
        if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
        const items = [...event.currentTarget.querySelectorAll(`[role=${role}]`)];
        const enabledItems = items.filter((item) => item.ariaDisabled !== 'true');
        const index = enabledItems.indexOf(event.target);
        const nextIndex = {
            ArrowLeft: index - 1,
            ArrowRight: index + 1,
            ArrowUp: index - columnCount,
            ArrowDown: index + columnCount,
            Home: 0,
            End: enabledItems.length - 1,
        }[event.key];
        if (index < 0 || nextIndex === undefined) return;

        event.preventDefault();
        const nextItem = wraps
            ? enabledItems.at(nextIndex % enabledItems.length)
            : enabledItems[nextIndex];
        if (!nextItem) return;
        nextItem.focus();
        onMove?.(items.indexOf(nextItem));
    };
}
