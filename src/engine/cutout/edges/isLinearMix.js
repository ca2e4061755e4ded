import measureMix from './measureMix.js';

export const createMixModel = ([red, green, blue], { slack, bulge }) => ({
    red,
    green,
    blue,
    slack,
    bulge,
});

/**
 * Whether a pixel lies on the way from the background's color to a `solid` one. It may stray by
 * the model's `slack`, and by its `bulge` times the distance from the nearer end.
 */
export default function isLinearMix(word, solid, mixModel) {
    const { slack, bulge } = mixModel;
    const { contrast, along, aside } = measureMix(word, solid, mixModel);
    const fromEnd = 2 * along < contrast ? along : contrast - along;
    const allowed = slack + (fromEnd > 0 ? bulge * fromEnd : 0);
    return fromEnd >= -slack && aside <= allowed * allowed;
}
