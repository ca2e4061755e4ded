import { runJob } from '../support/nodeEngine.js';
import { drawShapes, pixelAt, sharpOf } from '../support/pictures.js';
import { commandsOf, redraw, textOf, valuesOf } from '../support/svgFiles.js';

const SIZE = { width: 240, height: 120 };
const AUTO = { 'bg.mode': 'auto' };

const drawRing = (centerX, color, strokeWidth) =>
    `<circle cx="${centerX}" cy="60" r="40" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;

const drawOnWhite = (shapes) =>
    drawShapes(SIZE.width, SIZE.height, `<rect width="100%" height="100%" fill="white"/>${shapes}`);

const createJpeg = async (shapes, quality) =>
    sharpOf(await drawOnWhite(shapes))
        .jpeg({ quality })
        .toBuffer();

const traceToSvg = async (picture, changes) => textOf(await runJob('exportSvg', picture, changes));

const readPixel = async (svg, x, y) => pixelAt(await redraw(svg, SIZE), x, y);

const TWO_RINGS = drawRing(60, '#3780FF', 11) + drawRing(180, '#FA3913', 11);

test.each([40, 70, 90])('a two-color JPEG of quality %d has two fills', async (quality) => {
    const svg = await traceToSvg(await createJpeg(TWO_RINGS, quality));
    expect(valuesOf(svg, 'fill')).toHaveLength(2);
});

test('the bands of a JPEG gradient have smooth boundaries', async () => {
    const shapes = `<linearGradient id="fade" y2="1"><stop stop-color="#FF7A18"/>
        <stop offset="1" stop-color="#C04D84"/></linearGradient>
        <rect x="10" y="10" width="220" height="100" fill="url(#fade)"/>`;
    const svg = await traceToSvg(await createJpeg(shapes, 80), { 'vectorize.colors': 4 });
    expect(commandsOf(svg).length).toBeLessThan(100);
});

test('a hairline does not take the color of a distant shape', async () => {
    const shapes = `<rect x="20" y="20" width="40" height="40" fill="#1D2433"/>
        <rect x="60" y="40" width="60" height="0.75" fill="#1D2433"/>
        <rect x="180" y="20" width="40" height="40" fill="#0B6E4F"/>`;
    const svg = await traceToSvg(await drawOnWhite(shapes));
    const greenPath = valuesOf(svg, 'd')[valuesOf(svg, 'fill').indexOf('#0B6E4F')];
    expect(greenPath.match(/M/g)).toHaveLength(1);
});

describe('an Auto cut-out', () => {
    test('of thin JPEG strokes has one fill', async () => {
        const thinRings = drawRing(60, '#D7263D', 3) + drawRing(180, '#D7263D', 3);
        const svg = await traceToSvg(await createJpeg(thinRings, 60), AUTO);
        expect(valuesOf(svg, 'fill')).toHaveLength(1);
    });

    test('is traced at its trimmed position', async () => {
        const picture = await drawOnWhite(
            '<rect x="30" y="20" width="50" height="40" fill="red"/>',
        );
        const svg = await traceToSvg(picture, { ...AUTO, 'trim.auto': true, 'transform.rot90': 1 });
        expect(valuesOf(svg, 'd')).toEqual(['M0 0L40 0L40 50L0 50L0 0Z']);
    });

    test('keeps enclosed areas in the background color', async () => {
        const svg = await traceToSvg(await drawOnWhite(TWO_RINGS), {
            ...AUTO,
            'bg.keepEnclosed': true,
        });
        expect(await readPixel(svg, 60, 60)).toEqual([255, 255, 255, 255]);
        expect(await readPixel(svg, 120, 60)).toEqual([0, 0, 0, 0]);
    });

    test('counts enclosed areas toward the color limit', async () => {
        const changes = { ...AUTO, 'bg.keepEnclosed': true, 'vectorize.colors': 2 };
        expect(
            valuesOf(await traceToSvg(await drawOnWhite(TWO_RINGS), changes), 'fill'),
        ).toHaveLength(2);
    });

    test('keeps only the enclosed area under a Protect stroke', async () => {
        const stroke = { points: [60, 60], radius: 4, erase: false, remove: false };
        const svg = await traceToSvg(await drawOnWhite(TWO_RINGS), {
            ...AUTO,
            'bg.protectMask': [stroke],
        });
        expect(await readPixel(svg, 60, 60)).toEqual([255, 255, 255, 255]);
        expect(await readPixel(svg, 180, 60)).toEqual([0, 0, 0, 0]);
    });

    test('keeps a pale shape opaque when the palette has no room for its color', async () => {
        const shapes = `${TWO_RINGS}<circle cx="60" cy="60" r="12" fill="#FFE9A0"/>`;
        const svg = await traceToSvg(await drawOnWhite(shapes), { ...AUTO, 'vectorize.colors': 2 });
        expect((await readPixel(svg, 60, 60))[3]).toBe(255);
    });
});
