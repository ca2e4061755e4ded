import measureEdges from './measureEdges.js';
import unmixCompressed from './unmixCompressed.js';
import unmixCrisp from './unmixCrisp.js';
import unmixSoft from './unmixSoft.js';

const MOST_FLAT_GRAIN = 5;
// On an uneven background, more edges than this are its texture, and not worth a close look.
const MOST_UNEVEN_EDGES = 100_000;

/**
 * Gives the pixels along a hard cut's outline partial alpha and the artwork's own color.
 * In a hard cut `{ source, cut, kept, color, distance, isLossy }`, the bitmap `cut` holds the
 * `kept` runs of `source`: those beyond a `distance` from the background's `color`.
 */
export default function unmixEdges(hardCut, job) {
    const edges = measureEdges(hardCut);
    if (edges.noise >= hardCut.distance && hardCut.kept.edges.length > MOST_UNEVEN_EDGES) {
        return unmixSoft(hardCut, { ...edges, spread: Math.max(4, edges.spread) }, job);
    }
    // Compression spreads a sharp edge by up to 4 pixels, but so may the lens where there is grain.
    const isFlat = edges.grain <= MOST_FLAT_GRAIN;
    if (hardCut.isLossy && edges.spread <= (isFlat ? 4 : 2)) {
        return unmixCompressed(hardCut, { isFlat }, job);
    }
    return (edges.spread === 1 ? unmixCrisp : unmixSoft)(hardCut, edges, job);
}
