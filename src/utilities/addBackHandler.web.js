import debounce from 'lodash/debounce.js';
import pull from 'lodash/pull.js';

// The session history holds one entry per handler, so Back leaves the app only when none is left.
const handlers = [];
let isRemovingEntries = false;

const getHistoryDepth = () => history.state?.depth ?? 0;

// Deferred, so that handlers added and removed by the same render cancel out.
const syncHistory = debounce(() => {
    if (isRemovingEntries) return;
    if (getHistoryDepth() > handlers.length) {
        isRemovingEntries = true;
        history.go(handlers.length - getHistoryDepth());
    }
    while (getHistoryDepth() < handlers.length) {
        history.pushState({ depth: getHistoryDepth() + 1 }, '');
    }
});

window.addEventListener('popstate', () => {
    const isBackPress = !isRemovingEntries && getHistoryDepth() < handlers.length;
    isRemovingEntries = false;
    if (isBackPress) handlers.at(-1)();
    syncHistory();
});

/** Calls `onBack` for the browser's Back button until the returned function removes the handler. */
export default function addBackHandler(onBack) {
    handlers.push(onBack);
    syncHistory();
    return () => {
        pull(handlers, onBack);
        syncHistory();
    };
}

// A reload keeps the history entries but no handlers.
syncHistory();
