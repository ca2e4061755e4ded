import { useEffect } from 'react';
import { announcesAlerts, announceText } from '../utilities/screenReader';

// Text that changes during a drag or while typing is announced once, when it has settled.
const DEBOUNCE_MS = 700;

/**
 * Has a screen reader speak `text` when it appears or changes. With `isAlert`, the text is also
 * shown in a view with role="alert".
 */
export default function useAnnouncement(text, { isAlert = false } = {}) {
    useEffect(() => {
        if (!text || (isAlert && announcesAlerts)) return;
        const timer = setTimeout(() => announceText(text), DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text, isAlert]);
}
