import readPreset from './readPreset.js';

/** `recent` lists the ids of presets and templates, the last used first. */
export const NO_PRESETS = { presets: [], recent: [] };

export default {
    key: 'kisscut.presets',
    version: 1,
    empty: NO_PRESETS,
    read: ({ presets, recent = [] }) => ({
        presets: presets.map(({ name, id = name, createdAt, ...look }) => ({
            id,
            ...readPreset({ name, ...look }),
            createdAt,
        })),
        recent: recent.map(String),
    }),
    write: ({ presets, recent }) => ({ presets, recent }),
};
