import { useEffect, useEffectEvent } from 'react';
import addBackHandler from '../utilities/addBackHandler';

/** Calls `onBack` for Android's or the browser's Back button. The last handler enabled wins. */
export default function useBackHandler(onBack, isEnabled = true) {
    const handleBack = useEffectEvent(onBack);
    useEffect(() => {
        if (isEnabled) return addBackHandler(() => handleBack());
    }, [isEnabled]);
}
