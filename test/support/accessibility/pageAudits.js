// Each function runs in the page through `page.evaluate`, so none may use anything outside itself.

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];

/** The `selector` argument for the functions that audit controls. */
export const CONTROLS = [
    'input',
    'textarea',
    ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** Describes every control that is under 44 px wide or high. */
export function findSmallTargets(selector) {
    return [...document.querySelectorAll(selector)]
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
                `"${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight} px`,
        );
}

/**
 * Describes every text or icon button that is truncated or extends past an ancestor that does not
 * scroll that way. Parts of `fileNames` may be truncated.
 */
export function findClippedText(fileNames) {
    const TOLERANCE = 1.5;
    const AXES = [
        { start: 'left', end: 'right', overflow: 'overflowX' },
        { start: 'top', end: 'bottom', overflow: 'overflowY' },
    ];

    function getContainer(element) {
        const { position } = getComputedStyle(element);
        if (position === 'fixed') return document.body;
        // Markers over the picture are positioned across the edges of their parents.
        if (position === 'absolute' && element.closest('[data-over-picture]')) return null;
        return element.parentElement;
    }

    function exceedsAncestor(rect, element, axis) {
        if (!element) return false;
        const bounds = element.getBoundingClientRect();
        if (['auto', 'scroll'].includes(getComputedStyle(element)[axis.overflow])) {
            return exceedsAncestor(bounds, getContainer(element), axis);
        }
        return (
            rect[axis.start] < bounds[axis.start] - TOLERANCE ||
            rect[axis.end] > bounds[axis.end] + TOLERANCE ||
            exceedsAncestor(rect, getContainer(element), axis)
        );
    }

    const findings = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const { data: text, parentElement } = walker.currentNode;
        if (!parentElement.checkVisibility()) continue;
        if (parentElement.closest('[aria-hidden=true], textarea')) continue;
        const isEllipsized = getComputedStyle(parentElement).textOverflow === 'ellipsis';
        const baseName = text.replace(/\.\w+$/, '');
        if (isEllipsized && fileNames.some((name) => name.includes(baseName))) continue;

        const range = new Range();
        // A space at the end of a wrapped line hangs outside its box, so words are measured.
        const isClipped = [...text.matchAll(/\S+/g)].some(({ 0: word, index }) => {
            range.setStart(walker.currentNode, index);
            range.setEnd(walker.currentNode, index + word.length);
            const rect = range.getBoundingClientRect();
            return AXES.some((axis) => exceedsAncestor(rect, parentElement, axis));
        });
        if (isClipped) findings.push(`"${text}" is clipped`);
    }

    for (const control of document.querySelectorAll('button[aria-label]')) {
        const rect = control.getBoundingClientRect();
        if (
            control.checkVisibility() &&
            AXES.some((axis) => exceedsAncestor(rect, control, axis))
        ) {
            findings.push(`"${control.ariaLabel}" overflows its container`);
        }
    }

    // A text field scrolls, but a field for a number or a color has to show its whole value.
    for (const input of document.querySelectorAll('input')) {
        const isValueField = getComputedStyle(input).textAlign === 'right';
        if (isValueField && input.scrollWidth > input.clientWidth + TOLERANCE) {
            findings.push(`"${input.value}" is clipped in "${input.ariaLabel}"`);
        }
    }
    return findings;
}

/** Describes every Latin or Cyrillic word that is broken across two lines. */
export function findBrokenWords() {
    const findings = [];
    const range = new Range();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const node = walker.currentNode;
        for (const { 0: word, index } of node.data.matchAll(/[\p{sc=Latn}\p{sc=Cyrl}]+/gu)) {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
            if (lineTops.size > 1) findings.push(`"${word}" is broken across lines`);
        }
    }
    return findings;
}

/** Describes every control whose `aria-label` lacks the text on it, or the label of its row. */
export function findLabelMismatches(selector) {
    const normalizeText = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

    function getVisibleLabel(control) {
        if (!control.matches('input, textarea, [role=slider]')) return control.textContent;
        return control.closest('[data-testid=field-row]')?.firstChild.textContent ?? '';
    }

    return [...document.querySelectorAll(selector)]
        .filter((control) => control.ariaLabel && control.checkVisibility())
        .map((control) => ({ name: control.ariaLabel, label: getVisibleLabel(control) }))
        .filter(({ name, label }) => !normalizeText(name).includes(normalizeText(label)))
        .map(({ name, label }) => `"${name}" lacks its visible label "${label}"`);
}
