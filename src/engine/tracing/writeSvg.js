import escape from 'lodash/escape.js';
import round from 'lodash/round.js';
import { hexToRgba } from '../color.js';

const attributesOf = (attributes) =>
    Object.entries(attributes)
        .map(([name, value]) => ` ${name}="${escape(value)}"`)
        .join('');

export const svgElement = (name, attributes) => `<${name}${attributesOf(attributes)}/>`;

export function filledPath({ color, d }) {
    const alpha = hexToRgba(color)[3];
    const opacity = alpha < 255 && { 'fill-opacity': round(alpha / 255, 3) };
    return svgElement('path', { fill: color.slice(0, 7), ...opacity, d });
}

/** The bytes of an SVG with a size in pixels, at its printed size if that is known. */
export default function writeSvg({ width, height }, mmPerPixel, elements) {
    const side = (pixels) => (mmPerPixel ? `${round(pixels * mmPerPixel, 3)}mm` : pixels);
    const root = attributesOf({
        xmlns: 'http://www.w3.org/2000/svg',
        width: side(width),
        height: side(height),
        viewBox: `0 0 ${width} ${height}`,
    });
    return new TextEncoder().encode([`<svg${root}>`, ...elements, '</svg>\n'].join('\n'));
}
