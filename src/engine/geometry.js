// A matrix is [a, b, c, d, e, f], as in SVG: x' = ax + cy + e, y' = bx + dy + f.

export const IDENTITY = [1, 0, 0, 1, 0, 0];

export const translation = (x, y) => [1, 0, 0, 1, x, y];

export const scaling = (x, y = x) => [x, 0, 0, y, 0, 0];

/** Clockwise as seen, since y runs down. */
export function rotation(degrees) {
    const radians = (degrees * Math.PI) / 180;
    return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), 0, 0];
}

/** One matrix that does what these do, first to last. */
export function chain(...matrices) {
    return matrices.reduce(([a, b, c, d, e, f], next) => [
        next[0] * a + next[2] * b,
        next[1] * a + next[3] * b,
        next[0] * c + next[2] * d,
        next[1] * c + next[3] * d,
        next[0] * e + next[2] * f + next[4],
        next[1] * e + next[3] * f + next[5],
    ]);
}

export function invert([a, b, c, d, e, f]) {
    const determinant = a * d - b * c;
    return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / determinant);
}

export const mapPoint = ([a, b, c, d, e, f], { x, y }) => ({
    x: a * x + c * y + e,
    y: b * x + d * y + f,
});

/** The upright bounds of a mapped rectangle. */
export function mapRect(matrix, { x = 0, y = 0, width, height }) {
    const [a, b, c, d] = matrix;
    const origin = mapPoint(matrix, { x, y });
    return {
        x: origin.x + Math.min(0, a * width) + Math.min(0, c * height),
        y: origin.y + Math.min(0, b * width) + Math.min(0, d * height),
        width: Math.abs(a * width) + Math.abs(c * height),
        height: Math.abs(b * width) + Math.abs(d * height),
    };
}

export const isWholePixelShift = ([a, b, c, d, e, f]) =>
    a === 1 && b === 0 && c === 0 && d === 1 && Number.isInteger(e) && Number.isInteger(f);

export const rectOf = ({ width, height }) => ({ x: 0, y: 0, width, height });

export const centerOf = ({ x = 0, y = 0, width, height }) => ({
    x: x + width / 2,
    y: y + height / 2,
});

/** The whole pixels of an area that a rectangle, grown by `padding`, touches. May be empty. */
export function pixelsTouched(rect, area, padding = 0) {
    const x = Math.max(0, Math.floor(rect.x - padding));
    const y = Math.max(0, Math.floor(rect.y - padding));
    const right = Math.min(area.width, Math.ceil(rect.x + rect.width + padding));
    const bottom = Math.min(area.height, Math.ceil(rect.y + rect.height + padding));
    return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

/** Like `pixelsTouched`, for a `region` that need not start at the origin. */
export function clipToRegion(rect, region, padding) {
    const { x = 0, y = 0 } = region;
    const clipped = pixelsTouched(mapRect(translation(-x, -y), rect), region, padding);
    return mapRect(translation(x, y), clipped);
}

export const containsRect = (outer, inner) =>
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height;

export function unionRects(first, second) {
    const x = Math.min(first.x, second.x);
    const y = Math.min(first.y, second.y);
    const right = Math.max(first.x + first.width, second.x + second.width);
    const bottom = Math.max(first.y + first.height, second.y + second.height);
    return { x, y, width: right - x, height: bottom - y };
}

export const scaleToFit = (size, box) => Math.min(box.width / size.width, box.height / size.height);

/** The scale, at most 1, that leaves a size with no more than this many pixels. */
export const scaleWithin = ({ width, height }, pixels) =>
    Math.min(1, Math.sqrt(pixels / (width * height)));

export const scaledSize = ({ width, height }, scale) => ({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
});
