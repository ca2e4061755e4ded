import fc from 'fast-check';
import { pathsOf } from '../../src/engine/pipeline.js';
import { SETTINGS } from '../../src/engine/settings.js';

const DRAWN_STAGES = [
    'transform',
    'bg',
    'trim',
    'frame',
    'stylize',
    'backdrop',
    'text',
    'resize',
    'canvas',
];
// Keeps results small enough to be quick.
const LARGEST_NUMBER = 200;
const TEXTS = ['', ' ', 'i', 'Two words', 'Два\n\nслова', '\u200B', '<b>&"'];
const NEED_A_MASK = ['subject', 'box'];

const anyRect = fc.record({
    x: fc.nat(9),
    y: fc.nat(9),
    width: fc.integer({ min: 1, max: 9 }),
    height: fc.integer({ min: 1, max: 9 }),
});

const ARBITRARIES = {
    toggle: () => fc.boolean(),
    number({ min, max }) {
        const range = { min, max: Math.min(max, LARGEST_NUMBER) };
        return fc.oneof(fc.integer(range), fc.constantFrom(range.min, range.max));
    },
    choice: ({ options }) =>
        fc.constantFrom(...options.filter((one) => !NEED_A_MASK.includes(one))),
    color: () => fc.constantFrom('#FFFFFFFF', '#102030FF', '#FF000080', '#00000000'),
    text: () => fc.constantFrom(...TEXTS),
    ratio: () => fc.constantFrom(null, '1:1', '16:9', '1:3.5'),
    rect: () => fc.option(anyRect),
    strokes: () => fc.constantFrom([], [{ points: [1, 1, 5, 3], radius: 2, remove: true }]),
    picture: (setting, pictures) => fc.constantFrom(null, ...pictures),
};

/** Changes to any of the settings that shape a picture. `pictures` serve as backdrop and watermark. */
export default function anyPipeline(pictures) {
    const entries = pathsOf(DRAWN_STAGES).map((path) => [
        path,
        ARBITRARIES[SETTINGS[path].type](SETTINGS[path], pictures),
    ]);
    // Most frames should have room for the artwork.
    const frameSide = fc.constantFrom(1, 600, 701, 900);
    const frame = { 'frame.w': frameSide, 'frame.h': frameSide };
    return fc.record(
        { ...Object.fromEntries(entries), ...frame },
        { requiredKeys: Object.keys(frame) },
    );
}
