import noop from 'lodash/noop.js';

// A phone runs one copy of the app, and ends it without asking.
export default {
    askBeforeClosing: () => noop,
    hold: () => noop,
    heldNames: async () => [],
};
