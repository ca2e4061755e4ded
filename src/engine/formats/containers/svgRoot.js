const COMMENT = /<!--[^]*?(-->|$)/g;
const FIRST_ELEMENT = /<(?:\w+:)?([a-z_][\w.-]*)((?:"[^"]*"|'[^']*'|[^>"']+)*)/i;

/** Gives `attribute(name)` for the root element of an SVG document, or null for anything else. */
export default function svgRoot(bytes) {
    const text = new TextDecoder().decode(bytes).trimStart();
    if (!text.startsWith('<')) return null;
    const [, element, attributes] = FIRST_ELEMENT.exec(text.replace(COMMENT, '')) ?? [];
    if (element !== 'svg') return null;
    return (name) => new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)`).exec(attributes)?.[1].trim();
}
