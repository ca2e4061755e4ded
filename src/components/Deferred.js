import { useDeferredValue } from 'react';

/** Mounts its children just after the screen around them, in slices that do not block input. */
export default function Deferred({ children }) {
    return useDeferredValue(true, false) ? children : null;
}
