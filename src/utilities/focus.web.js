import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

let lastInputEvent = null;
for (const type of ['keydown', 'keyup', 'pointerdown']) {
    document.addEventListener(type, (event) => (lastInputEvent = event), { capture: true });
}

const isRendered = (element) => element?.getClientRects().length > 0;

/** Focuses any rendered element. One that is not a control is focusable until it is blurred. */
export function moveFocus(element) {
    if (!isRendered(element)) return;
    if (element.tabIndex < 0 && !element.hasAttribute('tabindex')) {
        element.tabIndex = -1;
        element.addEventListener('blur', () => element.removeAttribute('tabindex'), { once: true });
    }
    element.focus({ preventScroll: true });
}

// react-native-web's `selectTextOnFocus` selects from a timer, which can fire between keystrokes.
export const SELECT_ON_FOCUS_PROPS = { onFocus: ({ target }) => target.select() };

// A browser focuses the pressed control by itself.
export function recordPress() {}

/** Returns a function that moves focus back to the current control, unless a dialog holds it. */
export function captureFocus() {
    const element = document.activeElement;
    return function restoreFocus() {
        if (element === document.body) return;
        // Deferred until a closing Modal has released its focus trap.
        queueMicrotask(() => {
            if (!document.activeElement.closest('[aria-modal]')) moveFocus(element);
        });
    };
}

export const measureFocusedControl = () =>
    document.activeElement.closest('button')?.getBoundingClientRect() ?? null;

/** The ancestors of `element` up to its landmark, nearest first. */
function listContainers({ parentElement }) {
    const isInLandmark = parentElement?.closest('header, main');
    return isInLandmark ? [parentElement, ...listContainers(parentElement)] : [];
}

const getName = (element) => element.ariaLabel ?? element.textContent;

/**
 * Keeps keyboard focus nearby when the focused control is removed or disabled. It goes to a control
 * of the same name that replaced it, or else to the nearest remaining container, where a repeated
 * Enter presses nothing. Returns a function that stops watching.
 */
function watchForLostFocus() {
    let focused = null;

    function recordFocus({ target }) {
        if (focused?.containers.includes(target)) {
            recoverFocus();
        } else if (target.closest('header, main')) {
            focused = { control: target, containers: listContainers(target) };
        }
    }

    function recoverFocus() {
        if (!focused || !lastInputEvent?.key) return;
        const { control, containers } = focused;
        if (control.isConnected && !control.disabled) return;
        if (![control, ...containers, document.body].includes(document.activeElement)) return;

        const container = containers.find(isRendered);
        const replacements = [...(container?.querySelectorAll('[tabindex="0"]') ?? [])].filter(
            (element) => getName(element) === getName(control),
        );
        moveFocus(replacements.length === 1 ? replacements[0] : container);
    }

    const observer = new MutationObserver(recoverFocus);
    observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['disabled'],
    });
    const controller = new AbortController();
    const listenerOptions = { capture: true, signal: controller.signal };
    document.addEventListener('focusin', recordFocus, listenerOptions);
    document.addEventListener('keydown', recordFocus, listenerOptions);
    document.addEventListener('pointerup', () => (focused = null), listenerOptions);
    return () => {
        observer.disconnect();
        controller.abort();
    };
}

/**
 * Returns a ref for the screen's title, which gets focus when the screen opens. On returning to the
 * screen, focus goes back to the control that last had it.
 */
export function useScreenFocus() {
    const titleRef = useRef(null);
    const lastFocusedRef = useRef(null);
    const isScreenShown = useIsFocused();

    useEffect(() => {
        if (!isScreenShown) return;
        moveFocus(lastFocusedRef.current);
        const isRestored = document.activeElement === lastFocusedRef.current;
        // On page load, focus stays at the top of the document.
        if (!isRestored && lastInputEvent) moveFocus(titleRef.current);

        function recordFocus({ target }) {
            if (isRendered(titleRef.current)) lastFocusedRef.current = target;
        }
        document.addEventListener('focusin', recordFocus);
        return () => document.removeEventListener('focusin', recordFocus);
    }, [isScreenShown]);

    useEffect(() => (isScreenShown ? watchForLostFocus() : undefined), [isScreenShown]);

    return titleRef;
}
