/** This window among the app's others. */
export default {
    /** Has the browser ask before the window closes, until the function that it gives is called. */
    askBeforeClosing() {
        const ask = (event) => event.preventDefault();
        window.addEventListener('beforeunload', ask);
        return () => window.removeEventListener('beforeunload', ask);
    },

    /** Holds a name until the function that it gives is called, or the window closes. */
    hold(name) {
        const { promise, resolve } = Promise.withResolvers();
        // A page served over plain HTTP has no locks, and no private files to guard.
        navigator.locks?.request(name, () => promise);
        return resolve;
    },

    /** The names that any open window holds. */
    heldNames: async () => (await navigator.locks.query()).held.map(({ name }) => name),
};
