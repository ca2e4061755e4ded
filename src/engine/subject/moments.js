// Sums over weighted colors: the weight, then r, g, b, then rr, rg, rb, gg, gb, bb.
export const createMoments = () => new Float64Array(10);

export function addColor(moments, red, green, blue, weight) {
    moments[0] += weight;
    moments[1] += weight * red;
    moments[2] += weight * green;
    moments[3] += weight * blue;
    moments[4] += weight * red * red;
    moments[5] += weight * red * green;
    moments[6] += weight * red * blue;
    moments[7] += weight * green * green;
    moments[8] += weight * green * blue;
    moments[9] += weight * blue * blue;
}

/**
 * The Gaussian of summed colors, with `noise` added to each channel's variance: its mean `r, g, b`,
 * its inverse covariance from `rr` to `bb`, and the covariance's `determinant`.
 */
export function gaussianOf(moments, noise) {
    const weight = moments[0];
    const r = moments[1] / weight;
    const g = moments[2] / weight;
    const b = moments[3] / weight;
    const rr = moments[4] / weight - r * r + noise;
    const rg = moments[5] / weight - r * g;
    const rb = moments[6] / weight - r * b;
    const gg = moments[7] / weight - g * g + noise;
    const gb = moments[8] / weight - g * b;
    const bb = moments[9] / weight - b * b + noise;
    const determinant =
        rr * (gg * bb - gb * gb) + rg * (rb * gb - rg * bb) + rb * (rg * gb - rb * gg);
    return {
        r,
        g,
        b,
        rr: (gg * bb - gb * gb) / determinant,
        rg: (rb * gb - rg * bb) / determinant,
        rb: (rg * gb - rb * gg) / determinant,
        gg: (rr * bb - rb * rb) / determinant,
        gb: (rg * rb - rr * gb) / determinant,
        bb: (rr * gg - rg * rg) / determinant,
        determinant,
    };
}
