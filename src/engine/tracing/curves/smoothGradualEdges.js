const WINDOW_RADIUS = 12;
const PASS_COUNT = 2;

/** Splits a closed contour wherever the pair of colors that it separates changes. */
function splitByColorPair(contour) {
    const sections = [];
    for (const point of contour) {
        if (point.between === sections.at(-1)?.[0].between) sections.at(-1).push(point);
        else sections.push([point]);
    }
    const wrapsAround = sections.length > 1 && contour[0].between === contour.at(-1).between;
    return wrapsAround ? [sections.at(-1).concat(sections[0]), ...sections.slice(1, -1)] : sections;
}

/** A moving average, in place. The window of an open section narrows, so its ends stay fixed. */
function averagePoints(points, radius, isClosed) {
    const padding = isClosed ? radius : 0;
    const padded = isClosed
        ? [...points.slice(-radius), ...points, ...points.slice(0, radius)]
        : points;
    const sumsX = new Float64Array(padded.length + 1);
    const sumsY = new Float64Array(padded.length + 1);
    padded.forEach(({ x, y }, index) => {
        sumsX[index + 1] = sumsX[index] + x;
        sumsY[index + 1] = sumsY[index] + y;
    });
    points.forEach((point, index) => {
        const center = index + padding;
        const extent = Math.min(radius, center, padded.length - 1 - center);
        point.x = (sumsX[center + extent + 1] - sumsX[center - extent]) / (2 * extent + 1);
        point.y = (sumsY[center + extent + 1] - sumsY[center - extent]) / (2 * extent + 1);
    });
}

/**
 * Smooths, in place, the sections of a contour that run through a gradient. There, noise of one
 * level displaces the boundary by several pixels.
 */
export default function smoothGradualEdges(contour) {
    if (!contour.some(({ isGradual }) => isGradual)) return;
    const sections = splitByColorPair(contour);
    for (const points of sections) {
        const radius = Math.min(WINDOW_RADIUS, points.length >> 4);
        const gradualCount = points.filter(({ isGradual }) => isGradual).length;
        if (radius === 0 || gradualCount <= points.length / 2) continue;
        for (let pass = 0; pass < PASS_COUNT; pass++) {
            averagePoints(points, radius, sections.length === 1);
        }
        for (const point of points) {
            point.sharpness = 1;
            point.isSoft = true;
        }
    }
}
