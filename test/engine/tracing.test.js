import fc from 'fast-check';
import { scaledSize } from '../../src/engine/geometry.js';
import { evenlySpaced } from '../../src/engine/tracing/curves/plane.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { createNodeEngine, NODE_LIMITS, requestFor, runJob } from '../support/nodeEngine.js';
import { bitmapOf, difference, drawShapes, pixelAt, sharpOf } from '../support/pictures.js';
import { commandsOf, pointsAlong, redraw, textOf, valuesOf } from '../support/svgFiles.js';

const SILHOUETTE = { 'vectorize.mode': 'silhouette' };
const PAPER = '<rect width="100%" height="100%" fill="white"/>';
const BADGE = `<circle cx="80" cy="80" r="50" fill="none" stroke="#102030" stroke-width="24"/>
    <rect x="100.4" y="60.7" width="80" height="44" rx="9" fill="#E41366"/>
    <path d="M150 20l34 70l-60 -10z" fill="#808890"/>`;

const trace = async (picture, changes) => textOf(await runJob('exportSvg', picture, changes));

const alphasOf = ({ data }) => data.filter((byte, at) => at % 4 === 3);

const noise = (side) =>
    bitmapOf(side, side, (x, y) =>
        [1, 2, 3].map((n) => Math.abs(Math.sin(x * 12.9 * n + y * 78.2) * 43758) % 256),
    );

describe('curves', () => {
    test.each(['colors', 'silhouette'])(
        'a 64 px disc in %s is one short path on the circle',
        async (mode) => {
            const disc = await drawShapes(80, 80, '<circle cx="40" cy="40" r="32" fill="red"/>');
            const svg = await trace(disc, { 'vectorize.mode': mode });
            expect(commandsOf(svg)).toMatch(/^MC{1,8}Z$/);
            const strays = pointsAlong(svg).map(([x, y]) =>
                Math.abs(Math.hypot(x - 40, y - 40) - 32),
            );
            expect(Math.max(...strays)).toBeLessThan(0.5);
        },
    );

    test('a disc without soft edges loses its stairs', async () => {
        const disc = bitmapOf(120, 120, (x, y) => [
            0,
            0,
            0,
            Math.hypot(x - 60, y - 60) < 50 ? 255 : 0,
        ]);
        expect(commandsOf(await trace(disc))).toMatch(/^MC{1,8}Z$/);
    });

    test('a square at any angle and place is four lines between its true corners', async () => {
        const shift = fc.double({ min: 0, max: 1, noNaN: true });
        const property = fc.asyncProperty(fc.nat(89), shift, async (degrees, offset) => {
            const corners = [0, 1, 2, 3].map((quarter) => {
                const angle = ((degrees + 90 * quarter) * Math.PI) / 180;
                return [50 + offset + 40 * Math.cos(angle), 50.3 + 40 * Math.sin(angle)];
            });
            const svg = await trace(await drawShapes(100, 100, `<polygon points="${corners}"/>`));
            expect(commandsOf(svg)).toBe('MLLLLZ');
            for (const [x, y] of corners) {
                const distances = pointsAlong(svg).map((point) =>
                    Math.hypot(point[0] - x, point[1] - y),
                );
                expect(Math.min(...distances)).toBeLessThan(0.15);
            }
        });
        await fc.assert(property, SEEDED);
    });

    test('a rounded rectangle keeps its four straight sides', async () => {
        const card = await drawShapes(
            240,
            160,
            '<rect x="10.3" y="10.6" width="210" height="130" rx="24"/>',
        );
        expect(commandsOf(await trace(card))).toMatch(/^M(LC{1,2}){4}Z$/);
    });

    test('enlarged pixel art comes back exactly', async () => {
        const blocks = bitmapOf(40, 40, (x, y) => [
            0,
            90,
            0,
            ((x >> 2) * 7 + (y >> 2) ** 2) % 5 < 2 ? 255 : 0,
        ]);
        expect(difference(blocks, await redraw(await trace(blocks), blocks)).overall).toBe(0);
    });

    test('resampling a contour with duplicate points gives finite coordinates', () => {
        const diagonal = [0, 1, 1, 2, 2, 3, 3, 4].map((offset) => ({ x: offset, y: offset }));
        const coordinates = evenlySpaced(diagonal, 0.75).map(({ x }) => x);
        expect(coordinates).toEqual(
            [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4].map((x) => expect.closeTo(x)),
        );
    });

    test('more smoothing leaves fewer nodes on a rough edge', async () => {
        const rough = Array.from({ length: 90 }, (none, at) => {
            const radius = 80 + Math.sin(at * at);
            return [100 + radius * Math.cos(at / 14.33), 100 + radius * Math.sin(at / 14.33)];
        });
        const blot = await drawShapes(200, 200, `<polygon points="${rough}"/>`);
        const [fine, smooth] = await Promise.all(
            [0, 100].map((level) => trace(blot, { 'vectorize.smoothing': level })),
        );
        expect(commandsOf(smooth).length).toBeLessThan(commandsOf(fine).length / 4);
    });
});

describe('flat colors', () => {
    test.each([
        ['clear', ''],
        ['white', PAPER],
    ])('on %s are exact, with none from soft edges, and holes stay open', async (name, ground) => {
        const svg = await trace(await drawShapes(200, 160, ground + BADGE), {
            'vectorize.colors': 16,
        });
        expect(valuesOf(svg, 'fill').sort()).toEqual(['#102030', '#808890', '#E41366']);
        const expected = await drawShapes(200, 160, BADGE);
        const drawn = await redraw(svg, expected);
        expect(pixelAt(drawn, 70, 80)[3]).toBe(0);
        expect(difference(expected, drawn).worstBlock).toBeLessThan(2);
    });

    test('of a JPEG take no color and no speck from its noise', async () => {
        const jpeg = await sharpOf(await drawShapes(200, 160, PAPER + BADGE))
            .jpeg({ quality: 70 })
            .toBuffer();
        const svg = await trace(jpeg);
        expect(valuesOf(svg, 'fill')).toHaveLength(3);
        expect(commandsOf(svg).match(/M/g).length).toBeLessThanOrEqual(4);
    });

    test.each(['auto', 'crispEdges'])(
        'leave no seam in a square split diagonally (%s), drawn at 3.3×',
        async (edges) => {
            const shapes = `<rect width="100" height="100" fill="blue"/>
            <path d="M0 0h100v100z" fill="red" shape-rendering="${edges}"/>`;
            const square = await drawShapes(100, 100, shapes);
            const drawn = await redraw(await trace(square), scaledSize(square, 3.3));
            expect(new Set(alphasOf(drawn))).toEqual(new Set([255]));
        },
    );

    test('are no more than asked for, and still cover the artwork', async () => {
        const badge = await drawShapes(200, 160, BADGE);
        const svg = await trace(badge, { 'vectorize.colors': 2 });
        expect(valuesOf(svg, 'fill')).toHaveLength(2);
        expect(pixelAt(await redraw(svg, badge), 152, 45)[3]).toBe(255);
    });

    test('include that of a line too thin to be flat anywhere', async () => {
        const shapes = `${PAPER}<circle cx="50" cy="50" r="40" fill="none" stroke="#0000FF" stroke-width="1.5"/>`;
        const svg = await trace(await drawShapes(100, 100, shapes));
        expect(valuesOf(svg, 'fill')).toEqual(['#0000FF']);
        expect(commandsOf(svg).match(/M/g)).toHaveLength(2);
    });

    test('keep their translucency', async () => {
        const shapes =
            '<rect x="10" y="10" width="60" height="60" fill="blue" opacity="0.4"/><circle cx="60" cy="60" r="25"/>';
        const glass = await drawShapes(100, 100, shapes);
        expect(difference(glass, await redraw(await trace(glass), glass)).worstBlock).toBeLessThan(
            1,
        );
    });
});

describe('the file', () => {
    test('of a silhouette is one black path around all colors, without the background', async () => {
        const svg = await trace(await drawShapes(200, 160, PAPER + BADGE), SILHOUETTE);
        expect(valuesOf(svg, 'fill')).toEqual(['#000000']);
        const expected = await drawShapes(200, 160, BADGE.replace(/#\w+/g, 'black'));
        expect(difference(expected, await redraw(svg, expected)).worstBlock).toBeLessThan(1);
    });

    test('holds plain paths in a viewBox of pixels, and 300 px at 300 dpi is 25.4 mm', async () => {
        const file = await sharpOf(await drawShapes(300, 150, BADGE))
            .withDensity(300)
            .png()
            .toBuffer();
        const svg = await trace(file);
        expect(svg).toMatch(
            /^<svg [^>]*width="25.4mm" height="12.7mm" viewBox="0 0 300 150">\n(<path [^>]*\/>\n)+<\/svg>\n$/,
        );
    });

    test('has the outline, but no shadow, backdrop or text', async () => {
        const svg = await trace(
            await drawShapes(100, 100, '<circle cx="50" cy="50" r="30" fill="red"/>'),
            {
                'stylize.outline.on': true,
                'stylize.outline.width': 10,
                'stylize.shadow.on': true,
                'backdrop.fill': 'gradient',
                'text.title.text': 'Sale',
            },
        );
        expect(valuesOf(svg, 'fill')).toEqual(['#FFFFFF', '#FF0000']);
        expect(valuesOf(svg, 'viewBox')).toEqual(['0 0 80 80']);
    });

    test('of a blank picture is refused', async () => {
        await expect(trace(await drawShapes(40, 40, PAPER))).rejects.toMatchObject({
            code: 'nothingToTrace',
        });
    });

    test('of any pixels is either refused or stays on the picture', async () => {
        const property = fc.asyncProperty(anyBitmap(24), fc.nat(100), async (bitmap, smoothing) => {
            const svg = await trace(bitmap, { 'vectorize.smoothing': smoothing }).catch((error) => {
                expect(error.code).toBe('nothingToTrace');
                return '';
            });
            const isNear = ([x, y]) =>
                x > -4 && y > -4 && x < bitmap.width + 4 && y < bitmap.height + 4;
            expect(pointsAlong(svg).every(isNear)).toBe(true);
        });
        await fc.assert(property, SEEDED);
    });
});

describe('a busy picture', () => {
    test('is traced at the size that the device can afford, and fills its frame', async () => {
        const engine = createNodeEngine({ limits: { ...NODE_LIMITS, draftPixels: 10_000 } });
        const svg = textOf(await engine.run('exportSvg', await requestFor(noise(600))));
        expect(valuesOf(svg, 'viewBox')).toEqual(['0 0 600 600']);
        expect(commandsOf(svg).length).toBeLessThan(5000);
        const alphas = alphasOf(await redraw(svg, { width: 600, height: 600 }));
        expect(new Set(alphas)).toEqual(new Set([255]));
    });

    test('can be canceled while it is traced', async () => {
        const controller = new AbortController();
        const onProgress = (fraction) => fraction > 0.75 && controller.abort();
        const options = { signal: controller.signal, onProgress };
        const job = createNodeEngine().run('exportSvg', await requestFor(noise(200)), options);
        await expect(job).rejects.toMatchObject({ code: 'canceled' });
    });
});
