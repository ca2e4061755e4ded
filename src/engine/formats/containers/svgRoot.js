import times from 'lodash/times.js';
import { hasText, viewOf } from './binary.js';

const COMMENT = /<!--[^]*?(-->|$)/g;
const FIRST_ELEMENT = /<(?:\w+:)?([a-z_][\w.-]*)((?:"[^"]*"|'[^']*'|[^>"']+)*)/i;

/** Decodes UTF-8, or UTF-16 with a byte order mark. The TextDecoder on phones has no UTF-16. */
export function decodeUnicode(bytes) {
    const isLittleEndian = hasText(bytes, '\xff\xfe');
    if (!isLittleEndian && !hasText(bytes, '\xfe\xff')) return new TextDecoder().decode(bytes);
    const view = viewOf(bytes.subarray(2));
    return times(view.byteLength >> 1, (index) =>
        String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
    ).join('');
}

/** Gives `attribute(name)` for the root element of an SVG document, or null for anything else. */
export default function svgRoot(bytes) {
    const text = decodeUnicode(bytes).trimStart();
    if (!text.startsWith('<')) return null;
    const [, element, attributes] = FIRST_ELEMENT.exec(text.replace(COMMENT, '')) ?? [];
    if (element !== 'svg') return null;
    return (name) => new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)`).exec(attributes)?.[1].trim();
}
