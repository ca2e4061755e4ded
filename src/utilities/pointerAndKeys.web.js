import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';

export const hasKeyboard = true;

export const COMMAND_KEY = /Mac|iP/.test(navigator.platform) ? '⌘' : 'Ctrl';

/** A ref that gives its element a tooltip. */
export const tooltipRef = (text) => (element) => element?.setAttribute('title', text);

const belongsElsewhere = ({ target }) => Boolean(target.closest?.('input, textarea, [aria-modal]'));

/** Runs `{ '$mod+z': undo }` while enabled, unless the keys go to a field or a dialog. */
export function useShortcuts(actions, enabled) {
    const bindings = Object.keys(actions).join(' ');
    const act = useEffectEvent((keys, event) => {
        if (event.defaultPrevented || belongsElsewhere(event)) return;
        event.preventDefault();
        actions[keys](event);
    });
    useEffect(() => {
        if (!enabled) return;
        const handlers = bindings.split(' ').map((keys) => [keys, (event) => act(keys, event)]);
        return tinykeys(window, Object.fromEntries(handlers));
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
