import clamp from 'lodash/clamp.js';

const SHOW_DELAY_MS = 450;
const GAP = 8;

/** Centers `tooltip` under `control`, or over it in the lower half of the window. */
function positionTooltip(tooltip, control) {
    const { left, top, bottom, width } = control.getBoundingClientRect();
    const { offsetWidth, offsetHeight } = tooltip;
    const x = clamp(left + (width - offsetWidth) / 2, GAP, window.innerWidth - offsetWidth - GAP);
    const y = top < window.innerHeight / 2 ? bottom + GAP : top - GAP - offsetHeight;
    Object.assign(tooltip.style, { left: `${x}px`, top: `${y}px` });
}

/**
 * Shows a control's `data-tooltip` on hover and, unlike `title`, on keyboard focus.
 * Returns a function that removes the listeners.
 */
export default function installTooltips() {
    const tooltip = document.createElement('div');
    tooltip.className = 'tooltip';
    tooltip.ariaHidden = 'true';
    let currentControl = null;
    let timer;

    function hideTooltip() {
        clearTimeout(timer);
        tooltip.remove();
    }

    function showTooltip() {
        if (!currentControl.checkVisibility()) return;
        tooltip.dataset.text = currentControl.dataset.tooltip;
        document.body.append(tooltip);
        positionTooltip(tooltip, currentControl);
    }

    function setControl(control) {
        if (control === currentControl) return;
        currentControl = control;
        hideTooltip();
        if (control) timer = setTimeout(showTooltip, SHOW_DELAY_MS);
    }

    const listeners = {
        pointerover: ({ target, pointerType }) =>
            setControl(pointerType === 'touch' ? null : target.closest('[data-tooltip]')),
        focusin: ({ target }) => setControl(target.closest('[data-tooltip]:focus-visible')),
        focusout: () => setControl(null),
        pointerout: ({ relatedTarget }) => relatedTarget === null && setControl(null),
        pointerdown: hideTooltip,
        keydown: hideTooltip,
        wheel: hideTooltip,
    };
    const controller = new AbortController();
    for (const [type, listener] of Object.entries(listeners)) {
        document.addEventListener(type, listener, { capture: true, signal: controller.signal });
    }
    return () => {
        controller.abort();
        hideTooltip();
    };
}
