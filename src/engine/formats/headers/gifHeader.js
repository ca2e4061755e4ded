import KisscutError from '../../KisscutError.js';
import { littleEndianAt } from '../containers/binary.js';

const [EXTENSION, FRAME] = [0x21, 0x2c];
const [SCREEN_END, FRAME_HEAD] = [13, 10];

const paletteLength = (flags) => (flags & 0x80 ? 6 << (flags & 7) : 0);

function afterBlocks(bytes, start) {
    let at = start;
    while (bytes[at] > 0) at += bytes[at] + 1;
    if (at >= bytes.length) throw new KisscutError('open.cutShort');
    return at + 1;
}

export default function gifHeader(bytes) {
    const short = (at) => littleEndianAt(bytes, at, 2);
    const frames = [];
    let at = SCREEN_END + paletteLength(bytes[10]);
    while (bytes[at] === EXTENSION || bytes[at] === FRAME) {
        const isFrame = bytes[at] === FRAME;
        if (isFrame) frames.push(at);
        at = afterBlocks(bytes, at + (isFrame ? FRAME_HEAD + paletteLength(bytes[at + 9]) + 1 : 2));
    }
    const [first] = frames;
    if (!first) throw new KisscutError(at < bytes.length ? 'open.damaged' : 'open.cutShort');

    // Decoders grow the canvas for a first frame that reaches past it.
    return {
        width: Math.max(short(6), short(first + 1) + short(first + 5)),
        height: Math.max(short(8), short(first + 3) + short(first + 7)),
        hasAlpha: true,
        pictureCount: frames.length,
    };
}
