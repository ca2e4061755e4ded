import range from 'lodash/range.js';

/** The depth of each leaf in the Huffman tree of `weights`, which are in ascending order. */
function measureDepths(weights) {
    const leafCount = weights.length;
    const nodeWeights = [...weights];
    const parents = new Int32Array(2 * leafCount - 1);
    let nextLeaf = 0;
    let nextBranch = leafCount;

    // Branches are created in ascending order too, so the lightest node heads one of two queues.
    function takeLightestNode() {
        const branchWeight = nodeWeights[nextBranch] ?? Infinity;
        const isLeaf = nextLeaf < leafCount && nodeWeights[nextLeaf] <= branchWeight;
        return isLeaf ? nextLeaf++ : nextBranch++;
    }

    while (nodeWeights.length < parents.length) {
        const first = takeLightestNode();
        const second = takeLightestNode();
        parents[first] = parents[second] = nodeWeights.length;
        nodeWeights.push(nodeWeights[first] + nodeWeights[second]);
    }
    const depths = new Uint8Array(parents.length);
    for (let node = parents.length - 2; node >= 0; node--) depths[node] = depths[parents[node]] + 1;
    return depths.subarray(0, leafCount);
}

function reverseBits(value, bitCount) {
    let reversed = 0;
    for (let bit = 0; bit < bitCount; bit++) reversed = (reversed << 1) | ((value >> bit) & 1);
    return reversed;
}

/** Canonical codes (RFC 1951, 3.2.2), reversed for a writer that starts at the lowest bit. */
function createEntries(lengths, maxLength) {
    const entries = new Int32Array(lengths.length);
    for (let length = 1, code = 0; length <= maxLength; length++, code *= 2) {
        for (let symbol = 0; symbol < lengths.length; symbol++) {
            if (lengths[symbol] !== length) continue;
            entries[symbol] = (reverseBits(code++, length) << 8) | length;
        }
    }
    return entries;
}

/** Each symbol's code length in `lengths`, and `code << 8 | length` in `entries`. */
export default function buildHuffmanCode(counts, maxLength) {
    const symbols = range(counts.length).filter((symbol) => counts[symbol] > 0);
    // Decoders reject an incomplete code, and a complete one has at least two symbols.
    for (let filler = 0; symbols.length < 2; filler++) {
        if (counts[filler] === 0) symbols.push(filler);
    }
    symbols.sort((first, second) => counts[first] - counts[second] || first - second);

    // Raising the lowest weights shortens the longest codes.
    let depths;
    for (let minWeight = 1; !depths || depths[0] > maxLength; minWeight *= 4) {
        depths = measureDepths(symbols.map((symbol) => Math.max(minWeight, counts[symbol])));
    }
    const lengths = new Uint8Array(counts.length);
    symbols.forEach((symbol, index) => (lengths[symbol] = depths[index]));
    return { lengths, entries: createEntries(lengths, maxLength) };
}
