import { decodeWithSharp, sharpOf } from './pictures.js';

export const textOf = ({ bytes }) => Buffer.from(bytes).toString();

/** The value of each such attribute in a file, in order. */
export const valuesOf = (svg, attribute) =>
    Array.from(svg.matchAll(new RegExp(` ${attribute}="([^"]*)"`, 'g')), ([, value]) => value);

/** The command letters of all paths, such as 'MLLLZ'. */
export const commandsOf = (svg) =>
    valuesOf(svg, 'd')
        .join('')
        .replace(/[^A-Z]/g, '');

/** An SVG file drawn by an independent renderer, at a size in pixels. */
export function redraw(svg, { width, height }) {
    const sized = svg.replace(
        /width="[^"]*" height="[^"]*"/,
        `width="${width}" height="${height}"`,
    );
    return decodeWithSharp(Buffer.from(sized));
}

export const flattenOnWhite = async (bitmap) =>
    decodeWithSharp(await sharpOf(bitmap).flatten({ background: 'white' }).png().toBuffer());

/** Points along the paths of one of Kisscut's own files. */
export function pointsAlong(svg) {
    const between = (points, t) =>
        points.length === 1
            ? points[0]
            : between(
                  points
                      .slice(1)
                      .map((point, at) =>
                          point.map((to, axis) => to * t + points[at][axis] * (1 - t)),
                      ),
                  t,
              );
    let reached;
    return [
        ...valuesOf(svg, 'd')
            .join('')
            .matchAll(/([MLC])([^A-Z]*)/g),
    ].flatMap(([, command, numbers]) => {
        const points = numbers.match(/\S+ \S+/g).map((pair) => pair.split(' ').map(Number));
        const curve = command === 'M' ? points : [reached, ...points];
        reached = points.at(-1);
        return Array.from({ length: 20 }, (none, step) => between(curve, step / 20));
    });
}
