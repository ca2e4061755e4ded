import { unzlibSync } from 'fflate';
import { runJob } from '../support/nodeEngine.js';
import { decodeWithSharp, drawShapes, pixelAt } from '../support/pictures.js';
import { commandsOf, pointsAlong, redraw, textOf, valuesOf } from '../support/svgFiles.js';

const RING = '<circle cx="150" cy="150" r="130" fill="none" stroke="red" stroke-width="40"/>';
const DISC = '<circle cx="150" cy="150" r="100" fill="red"/>';
const BLUE_BACKGROUND = '<rect width="300" height="300" fill="blue"/>';
// 10 pixels per millimeter.
const CUT_LINE = { 'vectorize.cutLine.on': true, 'vectorize.cutLine.widthMm': 30 };
const PAGE_MARGIN = 30;

async function sticker(shapes, changes, format = 'svg') {
    const picture = await drawShapes(300, 300, shapes);
    return runJob('exportSticker', picture, { ...CUT_LINE, ...changes }, { format });
}

test.each([0, 2, 5])(
    'the line is one smooth closed path, %d mm around a ring',
    async (offsetMm) => {
        const svg = textOf(await sticker(RING, { 'vectorize.cutLine.offsetMm': offsetMm }));
        expect(commandsOf(svg)).toMatch(/^MC{1,8}Z$/);
        const center = valuesOf(svg, 'viewBox')[0].split(' ')[2] / 2;
        const errorsMm = pointsAlong(svg).map(([x, y]) =>
            Math.abs(Math.hypot(x - center, y - center) / 10 - 15 - offsetMm),
        );
        expect(Math.max(...errorsMm)).toBeLessThan(0.1);
    },
);

test('each piece gets its own line until they meet, and dust gets none', async () => {
    const shapes = `<rect width="300" height="300" fill="white"/><rect x="150" y="270" width="2" height="2"/>
        <circle cx="70" cy="100" r="50"/><circle cx="230" cy="100" r="50"/>`;
    const linesAt = async (offsetMm) =>
        commandsOf(textOf(await sticker(shapes, { 'vectorize.cutLine.offsetMm': offsetMm }))).match(
            /M/g,
        ).length;
    expect([await linesAt(1), await linesAt(4)]).toEqual([2, 1]);
});

test('with Corners, the line runs around the rounded picture and not around its motifs', async () => {
    const motifs = '<circle cx="70" cy="150" r="20"/><circle cx="230" cy="150" r="20"/>';
    const svg = textOf(await sticker(BLUE_BACKGROUND + motifs, { 'stylize.corners.on': true }));
    expect(commandsOf(svg).match(/M/g)).toHaveLength(1);
});

test('the SVG holds the very picture, at the size that its density gives', async () => {
    const svg = textOf(
        await sticker(RING, { 'vectorize.cutLine.widthMm': null, 'output.dpi': 300 }),
    );
    const pageWidth = valuesOf(svg, 'viewBox')[0].split(' ')[2];
    expect((parseFloat(valuesOf(svg, 'width')[0]) / pageWidth) * 300).toBeCloseTo(25.4);
    const png = Buffer.from(valuesOf(svg, 'xlink:href')[0].split(',')[1], 'base64');
    const [embedded, drawn] = [await decodeWithSharp(png), await drawShapes(300, 300, RING)];
    expect(Buffer.from(embedded.data).equals(Buffer.from(drawn.data))).toBe(true);
});

test('smoothing does not join pieces whose lines do not meet', async () => {
    const shapes = '<rect width="120" height="300"/><rect x="180" width="120" height="300"/>';
    const svg = textOf(await sticker(shapes, { 'vectorize.smoothing': 100 }));
    expect(commandsOf(svg).match(/M/g)).toHaveLength(2);
});

test('dust near a piece does not change its line', async () => {
    const withDust = textOf(await sticker(`${DISC}<rect x="270" y="150" width="4" height="4"/>`));
    expect(valuesOf(withDust, 'd')).toEqual(valuesOf(textOf(await sticker(DISC)), 'd'));
});

test('the line bridges a narrow opening and does not enter the cavity behind it', async () => {
    const openRing = `<path d="M280 116V20H20V280H280V184" fill="none" stroke="red" stroke-width="4"/>`;
    const svg = textOf(await sticker(openRing));
    const center = PAGE_MARGIN + 150;
    const distances = pointsAlong(svg).map(([x, y]) => Math.hypot(x - center, y - center));
    expect(Math.min(...distances)).toBeGreaterThan(120);
});

test('the cut size is the artwork plus the offset on both sides', async () => {
    const { sticker: preview } = await runJob(
        'previewPaths',
        await drawShapes(300, 300, DISC),
        CUT_LINE,
    );
    expect(preview.cutSize.width * preview.mmPerPixel).toBeCloseTo(20 + 2 * 2, 0);
});

test('a plain background continues past the picture in the SVG', async () => {
    const svg = textOf(await sticker(BLUE_BACKGROUND + DISC));
    expect(pixelAt(await redraw(svg, { width: 360, height: 360 }), 5, 5)).toEqual([0, 0, 255, 255]);
});

describe('the PDF', () => {
    const exportPdf = async (shapes) =>
        Buffer.from((await sticker(shapes, {}, 'pdf')).bytes).toString('latin1');

    function readImageSamples(pdf, colorSpace) {
        const header = pdf.match(new RegExp(`${colorSpace}.*Length (\\d+) >>\\nstream\\n`));
        const start = header.index + header[0].length;
        const stream = Buffer.from(pdf.slice(start, start + Number(header[1])), 'latin1');
        return Buffer.from(unzlibSync(stream));
    }

    test('has a page of the printed width, plus the offset and 1 mm on both sides', async () => {
        const widthInPoints = (await exportPdf(RING)).match(/MediaBox \[0 0 (\S+)/)[1];
        expect((widthInPoints / 72) * 25.4).toBeCloseTo(30 + 2 * (2 + 1));
    });

    test('defines the spot color', async () => {
        expect(await exportPdf(RING)).toContain('[/Separation /CutContour /DeviceCMYK');
    });

    test('stores the exact colors, and white for transparent pixels', async () => {
        const { data } = await drawShapes(300, 300, RING);
        const isTransparent = (byteIndex) => data[byteIndex - (byteIndex % 4) + 3] === 0;
        const expected = data
            .map((byte, index) => (isTransparent(index) ? 255 : byte))
            .filter((byte, index) => index % 4 < 3);
        expect(
            readImageSamples(await exportPdf(RING), 'DeviceRGB').equals(Buffer.from(expected)),
        ).toBe(true);
    });

    test('stores the exact alpha', async () => {
        const { data } = await drawShapes(300, 300, RING);
        const expected = data.filter((byte, index) => index % 4 === 3);
        expect(
            readImageSamples(await exportPdf(RING), 'DeviceGray').equals(Buffer.from(expected)),
        ).toBe(true);
    });

    test('fills the page with a plain background', async () => {
        expect(await exportPdf(BLUE_BACKGROUND + DISC)).toContain('0 0 1 rg -30 -30 360 360 re f');
    });

    test('has a cross-reference table that points at every object', async () => {
        const pdf = await exportPdf(RING);
        const offsets = pdf.slice(pdf.match(/startxref\n(\d+)/)[1]).match(/\d{10}(?= 00000 n)/g);
        expect(offsets.map((offset) => pdf.slice(offset).split('\n', 1)[0])).toEqual(
            [1, 2, 3, 4, 5, 6].map((number) => `${number} 0 obj`),
        );
    });
});

test("the spot color's name stays text", async () => {
    const named = { 'vectorize.cutLine.spotName': '"/><a> ]é' };
    const svg = textOf(await sticker(RING, named));
    expect(valuesOf(svg, 'id')).toEqual(['&quot;/&gt;&lt;a&gt; ]é']);
    await expect(redraw(svg, { width: 36, height: 36 })).resolves.toMatchObject({ width: 36 });
    expect(textOf(await sticker(RING, named, 'pdf'))).toContain(
        '/Separation /#22#2f#3e#3ca#3e#20#5d#c3#a9 /DeviceCMYK',
    );
});
