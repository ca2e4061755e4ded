import storeContext from './storeContext.js';

export const UNZOOMED = { scale: 1, translateX: 0, translateY: 0 };

export const NO_PREVIEW = {
    /** Previews from the one on screen to the newest, which may still be loading. */
    frames: [],
    shownUri: null,
    /** From 0 to 1 while the preview is behind the settings, else null. */
    progress: null,
    previewError: null,
};

export const INITIAL_PANEL = { panel: 'transform', tool: 'straighten' };

const WORKBENCH = {
    ...INITIAL_PANEL,
    /** Choices that belong to a tool, not to the picture, by the tool's name. */
    toolOptions: {},
    /** What jobs found out about the open item, by the job's name. */
    findings: {},
    /** Set by an overlay that draws the picture itself. */
    hidesFrames: false,
    isPreviewFocusRequested: false,
    comparing: false,
    backing: 'checkerboard',
    viewerSize: null,
    zoom: UNZOOMED,
    ...NO_PREVIEW,
};

const workbenchReducer = (state, change) => ({
    ...state,
    ...(typeof change === 'function' ? change(state) : change),
});

/** How the Editor shows the open item. None of it is saved or undone. */
export const [WorkbenchProvider, useWorkbench, useWorkbenchStore] = storeContext(
    workbenchReducer,
    WORKBENCH,
);

export const useChangeWorkbench = () => useWorkbenchStore().dispatch;

export const newestFrame = ({ frames }) => frames.at(-1);
export const shownFrame = ({ frames, shownUri }) => frames.find(({ uri }) => uri === shownUri);

/** One thing that the stages found out about the open item, such as 'backgroundColor'. */
export const useFact = (name) => useWorkbench((state) => newestFrame(state)?.facts[name]);

/** Gives `[options, change]` for a tool. */
export function useToolOptions(tool, defaults) {
    const chosen = useWorkbench(({ toolOptions }) => toolOptions[tool]);
    const changeWorkbench = useChangeWorkbench();
    const change = (changes) =>
        changeWorkbench(({ toolOptions }) => ({
            toolOptions: { ...toolOptions, [tool]: { ...toolOptions[tool], ...changes } },
        }));
    return [{ ...defaults, ...chosen }, change];
}

/** The change that moves focus to the preview, for a control that opens a tool. */
export const FOCUS_PREVIEW = { isPreviewFocusRequested: true };

export const NEXT_BACKING = { checkerboard: 'black', black: 'white', white: 'checkerboard' };

export const toggleComparing = ({ comparing }) => ({ comparing: !comparing });

/** The change that opens a panel, with the tool that it always has in hand. */
export const opening = ({ id, tool = null }) => ({ panel: id, tool });
