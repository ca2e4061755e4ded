import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a shared value into React state, which is null until the first update arrives. */
export default function useSharedValueState(sharedValue) {
    const [state, setState] = useState(null);
    useAnimatedReaction(
        () => sharedValue.get(),
        (value, previousValue) => {
            if (value !== previousValue) scheduleOnRN(setState, value);
        },
    );
    return state;
}
