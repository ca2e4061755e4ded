import { transfer } from 'comlink';
import isEqual from 'lodash/isEqual.js';
import { decodeUnicode } from '../../../engine/formats/containers/svgRoot.js';

const SVG_TYPE = 'image/svg+xml';
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const LEGACY_ENCODING = /<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i;

/** Whitespace before the XML declaration is common, and the parser rejects it. */
function decodeXml(bytes) {
    const [, encoding] = LEGACY_ENCODING.exec(decodeUnicode(bytes.subarray(0, 100))) ?? [];
    return (encoding ? new TextDecoder(encoding).decode(bytes) : decodeUnicode(bytes)).trimStart();
}

function drawOnNewCanvas(image, { width, height }) {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(image, 0, 0, width, height);
    return canvas;
}

/**
 * Runs on the page for a worker, and gives an ImageBitmap. The file is parsed into a document that
 * is never shown, and drawn as an image: in neither does a script run or an address get fetched.
 */
export default async function drawSvg(bytes, statedSize, size) {
    const drawing = new DOMParser().parseFromString(decodeXml(bytes), SVG_TYPE);
    if (drawing.querySelector('parsererror')) throw new SyntaxError('The SVG is not well-formed.');
    const root = drawing.documentElement;
    root.setAttribute('width', statedSize.width);
    root.setAttribute('height', statedSize.height);
    // Markup copied out of a web page comes without it.
    if (!root.namespaceURI) root.setAttribute('xmlns', SVG_NAMESPACE);

    const image = new Image();
    image.src = `data:${SVG_TYPE},${encodeURIComponent(new XMLSerializer().serializeToString(root))}`;
    await image.decode();
    // Only a canvas enlarges the paths themselves, and lets embedded HTML be read back.
    const needsCanvas = !isEqual(size, statedSize) || drawing.querySelector('foreignObject');
    const bitmap = await createImageBitmap(needsCanvas ? drawOnNewCanvas(image, size) : image);
    return transfer(bitmap, [bitmap]);
}
