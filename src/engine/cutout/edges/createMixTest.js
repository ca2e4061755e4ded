/**
 * Gives `isMixOf(word, solid)`: whether a pixel lies on the way from the background's color to a
 * solid one. It may stray by `slack`, and by `bulge` times its distance from the nearer end.
 */
export default function createMixTest([red, green, blue], { slack, bulge }) {
    return function isMixOf(word, solid) {
        const r = (word & 255) - red;
        const g = ((word >> 8) & 255) - green;
        const b = ((word >> 16) & 255) - blue;
        const solidR = (solid & 255) - red;
        const solidG = ((solid >> 8) & 255) - green;
        const solidB = ((solid >> 16) & 255) - blue;
        const contrast = Math.sqrt(solidR * solidR + solidG * solidG + solidB * solidB);
        const along = (r * solidR + g * solidG + b * solidB) / contrast;
        const fromEnd = 2 * along < contrast ? along : contrast - along;
        const allowed = slack + (fromEnd > 0 ? bulge * fromEnd : 0);
        return fromEnd >= -slack && r * r + g * g + b * b - along * along <= allowed * allowed;
    };
}
