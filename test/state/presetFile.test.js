import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import set from 'lodash/set.js';
import KisscutError from '../../src/engine/KisscutError.js';
import { DEFAULT_PIPELINE, withChanges } from '../../src/engine/pipeline.js';
import { SETTINGS } from '../../src/engine/settings.js';
import i18n from '../../src/locales/i18n.js';
import { carriedPaths, changesOf, LOOK_STAGES, lookOf } from '../../src/state/presets/look.js';
import { readPresetFile, writePresetFile } from '../../src/state/presets/presetFile.js';
import { TEMPLATES } from '../../src/state/presets/templates.js';
import describeError from '../../src/utilities/describeError.js';
import SAMPLE from '../stored/preset-file-v1.json';
import { SEEDED } from '../support/arbitraries.js';

const TEXT = JSON.stringify(SAMPLE, null, 2);
const read = (text) => readPresetFile(new TextEncoder().encode(text), {});
const sampleWith = (path, value) => JSON.stringify(set(cloneDeep(SAMPLE), path, value));
const refusalOf = (text) => read(text).catch((error) => describeError(error, i18n.t));

describe('a look', () => {
    const ownWork = {
        'transform.angle': 3,
        'transform.crop': { x: 1, y: 2, width: 30, height: 40 },
        'bg.detectedColor': '#0000FFFF',
        'bg.protectMask': [{ points: [1, 1], radius: 4, erase: false }],
        'bg.box': { x: 0, y: 0, width: 9, height: 9 },
    };

    test('changes its own stages and no others', () => {
        const source = withChanges(DEFAULT_PIPELINE, {
            'stylize.outline.on': true,
            'trim.auto': true,
        });
        const target = withChanges(DEFAULT_PIPELINE, {
            'stylize.shadow.on': true,
            'resize.on': true,
        });
        expect(withChanges(target, changesOf(lookOf(source, ['stylize'])))).toEqual({
            ...target,
            stylize: source.stylize,
        });
    });

    test('neither carries nor clears what belongs to one picture', () => {
        const touchedUp = withChanges(DEFAULT_PIPELINE, ownWork);
        const plain = lookOf(DEFAULT_PIPELINE, LOOK_STAGES);
        expect(lookOf(touchedUp, LOOK_STAGES)).toEqual(plain);
        expect(withChanges(touchedUp, changesOf(plain))).toBe(touchedUp);
    });
});

describe('a preset file', () => {
    test('gives its settings, and defaults for those it leaves out', async () => {
        const [{ name, stages, pipeline }] = await read(TEXT);
        expect({ name, stages, pipeline }).toMatchObject(SAMPLE.presets[0]);
        expect(pipeline.trim.tolerance).toBe(10);
        expect(pipeline.output.namePattern).toBe('{name}');
        expect(Object.keys(pipeline).sort()).toEqual([...stages].sort());
    });

    test.each([
        ['a byte-order mark', `\ufeff${TEXT}`],
        ['CRLF', TEXT.replaceAll('\n', '\r\n')],
        [
            'upper-case enums',
            TEXT.replace(/: "(auto|color|jpeg)"/g, (found) => found.toUpperCase()),
        ],
        ['an extension for a format', TEXT.replace('jpeg', 'JPG')],
        ['short hex', TEXT.replace('#FFEEDDFF', 'fed')],
        ['quoted numbers', TEXT.replace('1200', '"1,200 px"').replace('80', '"80%"')],
        ['quoted switches', TEXT.replaceAll('true', '"TRUE"')],
        ['keys in another case', TEXT.replace('fillPct', 'fill_pct').replaceAll('"bg"', '"BG"')],
        ['capitalized keys', TEXT.replace(/"[a-z](?=\w+":)/g, (start) => start.toUpperCase())],
        ['a control character in the name', sampleWith('presets.0.name', 'Shop photos\0')],
        ['no list of stages', sampleWith('presets.0.stages', undefined)],
        ['a crop', sampleWith('presets.0.pipeline.transform.crop', { x: 1 })],
    ])('reads the same with %s', async (kind, text) => {
        expect(text).not.toBe(TEXT);
        expect(await read(text)).toEqual(await read(TEXT));
    });

    test('reads a thousands separator in a setting that also takes decimals', async () => {
        const presets = [{ name: 'Wide', pipeline: { canvas: { w: '2,000' } } }];
        const [{ pipeline }] = await read(JSON.stringify({ presets }));
        expect(pipeline.canvas.w).toBe(2000);
    });

    test.each([
        ['frame.w', 20000, 'frame.w must be a number from 1 to 16384.'],
        ['frame.h', [900], 'frame.h must be a number'],
        ['frame.on', 'maybe', 'frame.on must be true or false.'],
        ['frame.widht', 10, 'frame.widht is not a setting.'],
        ['frame', 7, 'frame must be a group of settings'],
        ['bg.mode', 'magic', 'bg.mode must be one of these: off, auto'],
        ['backdrop.color', 'cream', 'backdrop.color must be a color'],
        ['canvas.ratio', '4:0', 'canvas.ratio must be a ratio'],
        ['backdrop.imageUri', 'https://example.com/a.png', 'backdrop.imageUri must be a picture'],
        ['backdrop.imageUri', 'picture-1234', 'backdrop.imageUri must be a picture'],
    ])('names %s when it is %j', async (path, value, message) => {
        expect(await refusalOf(sampleWith(`presets.0.pipeline.${path}`, value))).toContain(message);
    });

    test.each([
        [sampleWith('version', 2), 'version must be'],
        [sampleWith('presets.0.name', 'x'.repeat(41)), 'name must have 1 to 40 characters'],
        [sampleWith('presets.0.stages', ['sparkle']), 'stages must be one of these'],
        [sampleWith('presets.0.output', { format: 'png' }), 'output must be inside pipeline'],
        [sampleWith('presets', []), 'holds no presets'],
        [TEXT.slice(0, 90), 'is not valid JSON'],
    ])('refuses a wrong outline (%#)', async (text, message) => {
        expect(await refusalOf(text)).toContain(message);
    });

    test.each(['latin1', 'utf16le'])('in %s is refused, not misread', async (encoding) => {
        const bytes = Buffer.from(sampleWith('presets.0.name', '© Café'), encoding);
        await expect(readPresetFile(bytes, {})).rejects.toMatchObject({ code: 'preset.encoding' });
    });

    test('with any value anywhere is read or refused in words', async () => {
        const inPreset = carriedPaths(LOOK_STAGES).map((path) => `pipeline.${path}`);
        const places = fc.oneof(
            fc.constantFrom('version', 'presets', 'presets.0'),
            fc.constantFrom('name', 'stages', 'pipeline').map((path) => `presets.0.${path}`),
            fc.constantFrom(...inPreset).map((path) => `presets.0.${path}`),
        );
        await fc.assert(
            fc.asyncProperty(places, fc.jsonValue(), (place, value) =>
                read(sampleWith(place, value)).then(
                    (looks) => looks.length > 0,
                    (error) => error instanceof KisscutError && i18n.exists(`errors.${error.code}`),
                ),
            ),
            { ...SEEDED, numRuns: 400 },
        );
    });

    test('brings back every setting that was written', async () => {
        const ANY = {
            toggle: () => fc.boolean(),
            number: ({ min, max }) => fc.integer({ min, max }),
            choice: ({ options }) => fc.constantFrom(...options),
            color: () => fc.stringMatching(/^#[0-9A-F]{8}$/),
            text: () => fc.string({ unit: 'grapheme', maxLength: 4 }),
            ratio: () => fc.constantFrom(null, '4:5', '1.91:1'),
            picture: () => fc.constant(null),
        };
        const settings = carriedPaths(LOOK_STAGES).map((path) => [
            path,
            ANY[SETTINGS[path].type](SETTINGS[path]),
        ]);
        const anyLook = fc
            .record(Object.fromEntries(settings))
            .map((changes) => lookOf(withChanges({}, changes), LOOK_STAGES));
        await fc.assert(
            fc.asyncProperty(anyLook, async ({ stages, pipeline }) => {
                const looks = [{ name: '商品 “A”', stages, pipeline }];
                expect(await readPresetFile(await writePresetFile(looks, {}), {})).toEqual(looks);
            }),
            { ...SEEDED, examples: TEMPLATES.map((template) => [template]) },
        );
    });
});
