import { createContext, useContext, useState, useSyncExternalStore } from 'react';

export function createStore(reducer, initialState) {
    const listeners = new Set();
    let state = initialState;
    return {
        getState: () => state,
        dispatch(action) {
            const next = reducer(state, action);
            if (next === state) return;
            state = next;
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

/** A reducer in a context, where a component renders again only if the part it selects changes. */
export default function storeContext(reducer, initialState) {
    const Context = createContext(null);

    function Provider({ children }) {
        const [store] = useState(() => createStore(reducer, initialState));
        return <Context value={store}>{children}</Context>;
    }

    const useStore = () => useContext(Context);

    function useSelected(select) {
        const { subscribe, getState } = useStore();
        return useSyncExternalStore(subscribe, () => select(getState()));
    }

    return [Provider, useSelected, useStore];
}
