/* What React Native's styles cannot express. --text and --card come from useBrowserStyles. */

* {
    scrollbar-width: thin;
}

/* By default, these languages break lines in the middle of a word. */
html:lang(ja) {
    word-break: auto-phrase;
}

html:lang(ko) {
    word-break: keep-all;
}

/* :where() has no specificity, so a component's own outlineOffset wins. */
:where(:focus-visible) {
    outline: 2px solid var(--text);
    outline-offset: 2px;
}

/* Titles and containers take focus too, and have no corner radius of their own. */
:where([tabindex='-1']:focus-visible) {
    border-radius: 6px;
}

header :focus-visible {
    outline-color: white;
}

input:focus-visible,
textarea:focus-visible {
    outline-offset: -1px;
}

/* Over a picture of unknown color, the focus ring has a light and a dark tone. */
[data-over-picture] :focus-visible {
    outline-color: white;
    box-shadow: 0 0 0 6px rgb(0 0 0 / 80%);
}

/* The preview itself may be zoomed past the viewer's edges, so the viewer shows its ring. */
[data-over-picture] [role='img']:focus-visible {
    outline: none;
    box-shadow: none;
}

[data-over-picture]:has([role='img']:focus-visible)::after {
    position: absolute;
    inset: 4px;
    border: 2px solid var(--text);
    border-radius: 10px;
    content: '';
    pointer-events: none;
}

/* Scrolling a control into view leaves room for its focus ring. */
[tabindex],
input,
textarea {
    scroll-margin: 8px;
}

.tooltip {
    position: fixed;
    z-index: 10000;
    width: max-content;
    max-width: min(18rem, 80vw);
    padding: 6px 10px;
    border-radius: 6px;
    background: var(--text);
    color: var(--card);
    font-family: var(--font);
    font-size: 0.8125rem;
    pointer-events: none;
}

.tooltip::before {
    content: attr(data-text);
}

@media (prefers-reduced-motion: reduce) {
    * {
        animation: none !important;
        transition: none !important;
    }
}

@media (forced-colors: active) {
    [role='button'],
    [role='tab'][aria-selected='true'],
    .tooltip {
        border: 1px solid !important;
    }

    [role='radio'][aria-checked='false'] {
        border-style: dotted;
    }

    [role='slider'] *,
    [role='progressbar'],
    [data-over-picture],
    [data-keeps-color] {
        forced-color-adjust: none;
    }
}
