import createMixGauge from './createMixGauge.js';

/**
 * Gives `isMixOf(word, solid)`: whether a pixel lies on the way from the background's color to a
 * solid one. It may stray by `slack`, and by `bulge` times its distance from the nearer end.
 */
export default function createMixTest(color, { slack, bulge }) {
    const gauge = createMixGauge(color);
    return function isMixOf(word, solid) {
        const { contrast, along, aside } = gauge(word, solid);
        const fromEnd = 2 * along < contrast ? along : contrast - along;
        const allowed = slack + (fromEnd > 0 ? bulge * fromEnd : 0);
        return fromEnd >= -slack && aside <= allowed * allowed;
    };
}
