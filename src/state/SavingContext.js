import mapValues from 'lodash/mapValues.js';
import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useMemo,
    useRef,
    useState,
} from 'react';
import { DEFAULT_PIPELINE } from '../engine/pipeline.js';
import { useQueue, useQueueStore } from './QueueContext.js';
import { awaitsSave, itemById } from './queueReducer.js';
import useOriginalCopies from './saving/useOriginalCopies.js';
import { useServices } from './ServicesContext.js';
import { useSettings } from './SettingsContext.js';

const UNSET = DEFAULT_PIPELINE.output;

const SavingContext = createContext(null);

/** Gives `{ chooseOutput, destination: { kind, folder }, chooseDestination, keepCopy }`. */
export const useSaving = () => useContext(SavingContext);

/** Gives `outputOf(pipeline)`: its own output settings, else those last chosen, else the defaults. */
export function useOutputOf() {
    const { chosenOutput } = useSaving();
    const { defaultFormat: format, defaultQuality: quality } = useSettings().settings;
    return useCallback(
        ({ output }) =>
            mapValues({ ...UNSET, format, quality }, (fallback, name) =>
                output[name] === UNSET[name] ? (chosenOutput[name] ?? fallback) : output[name],
            ),
        [chosenOutput, format, quality],
    );
}

const hasUnsavedEdits = (item) => awaitsSave(item) && item.pipeline !== DEFAULT_PIPELINE;

/** What outlasts one save: the user's choices, copies of originals, and the care for unsaved edits. */
export function SavingProvider({ children }) {
    const { appWindow, destinations } = useServices();
    const { defaultFormat, defaultQuality } = useSettings().settings;
    const hasItems = useQueue(({ items }) => items.length > 0);
    const wouldLoseEdits = useQueue(({ items }) => items.some(hasUnsavedEdits));
    const keepCopy = useOriginalCopies();
    const { getState } = useQueueStore();
    const [chosenOutput, setChosenOutput] = useState({});
    const chosenForId = useRef(null);
    const [destination, chooseDestination] = useState({ kind: destinations.kinds[0] });

    useEffect(() => setChosenOutput({}), [defaultFormat, defaultQuality]);

    // A new queue starts from the defaults, and a reopened one keeps its choices.
    useEffect(() => {
        if (hasItems && !itemById(getState(), chosenForId.current)) setChosenOutput({});
    }, [getState, hasItems]);

    useEffect(() => {
        if (wouldLoseEdits) return appWindow.askBeforeClosing();
    }, [appWindow, wouldLoseEdits]);

    const value = useMemo(() => {
        function chooseOutput(changes) {
            chosenForId.current = getState().currentId;
            setChosenOutput((chosen) => ({ ...chosen, ...changes }));
        }
        return { chosenOutput, chooseOutput, destination, chooseDestination, keepCopy };
    }, [getState, chosenOutput, destination, keepCopy]);
    return <SavingContext value={value}>{children}</SavingContext>;
}
