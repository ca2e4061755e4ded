import parseNumber from './parseNumber.js';

/** '16:9' for what people type (`16 : 9`, `16/9`, `16x9`), or null if it is no ratio. */
export default function parseRatio(typed) {
    const sides = typed
        .split(/[:：/x×]/i)
        .map((side) => parseNumber(side, { allowsThousands: false }));
    return sides.length === 2 && sides.every((side) => side > 0) ? sides.join(':') : null;
}
