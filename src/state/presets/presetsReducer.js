import union from 'lodash/union.js';
import { nanoid } from 'nanoid/non-secure';
import { freePresetName } from './presetNames.js';

const MOST_RECENT = 12;

export const createPreset = (namedLook) => ({
    id: nanoid(),
    ...namedLook,
    createdAt: new Date().toISOString(),
});

const except = (presets, id) => presets.filter((preset) => preset.id !== id);

const used = (state, { id }) => ({
    ...state,
    recent: union([id], state.recent).slice(0, MOST_RECENT),
});

// Actions are replayed on what is stored, where another window may have taken a name since.
// Each can be done twice without harm.
const ACTIONS = {
    add(state, { preset }) {
        const others = except(state.presets, preset.id);
        const named = { ...preset, name: freePresetName(preset.name, others) };
        return used({ ...state, presets: [...others, named] }, preset);
    },

    rename: (state, { id, name }) => ({
        ...state,
        presets: state.presets.map((preset) =>
            preset.id === id
                ? { ...preset, name: freePresetName(name, except(state.presets, id)) }
                : preset,
        ),
    }),

    update: (state, { id, look }) => ({
        ...state,
        presets: state.presets.map((preset) =>
            preset.id === id ? { ...preset, ...look } : preset,
        ),
    }),

    remove: (state, { id }) => ({ ...state, presets: except(state.presets, id) }),
    used,

    /** The preset that the next pictures get. It is not stored. */
    choose: (state, { id }) => ({ ...state, chosenId: id }),
    loaded: (state, { presets, recent }) => ({ ...state, presets, recent }),
};

export default function presetsReducer(state, action) {
    return ACTIONS[action.type](state, action);
}
