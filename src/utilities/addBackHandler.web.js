import pull from 'lodash/pull.js';

const handlers = [];

const readHistoryDepth = () => history.state?.depth ?? 0;
let historyDepth = readHistoryDepth();

// Surplus entries are reused, never removed: `history.go` is asynchronous and races with a reload.
function pushMissingEntries() {
    while (historyDepth < handlers.length) {
        historyDepth += 1;
        history.pushState({ depth: historyDepth }, '');
    }
}

window.addEventListener('popstate', () => {
    const isForward = readHistoryDepth() > historyDepth;
    historyDepth = readHistoryDepth();
    if (isForward) return;

    if (handlers.length === 0) {
        // Nothing is left to close, so skip the surplus entries and leave the app.
        history.go(-(historyDepth + 1));
    } else {
        handlers.at(-1)();
        // Deferred until React has rendered, because the handler may not remove itself.
        setTimeout(pushMissingEntries);
    }
});

/** Calls `onBack` for the browser's Back button until the returned function removes the handler. */
export default function addBackHandler(onBack) {
    handlers.push(onBack);
    pushMissingEntries();
    return () => void pull(handlers, onBack);
}
