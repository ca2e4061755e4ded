import { unzlibSync } from 'fflate';
import { runJob } from '../support/nodeEngine.js';
import { decodeWithSharp, drawShapes } from '../support/pictures.js';
import { commandsOf, pointsAlong, redraw, textOf, valuesOf } from '../support/svgFiles.js';

const RING = '<circle cx="150" cy="150" r="130" fill="none" stroke="red" stroke-width="40"/>';

async function sticker(shapes, changes, format = 'svg') {
    const picture = await drawShapes(300, 300, shapes);
    const all = { 'vectorize.cutLine.on': true, 'vectorize.cutLine.widthMm': 30, ...changes };
    return runJob('exportSticker', picture, all, { format });
}

test.each([0, 2, 5])(
    'the line is one smooth closed path, %d mm around a ring',
    async (offsetMm) => {
        const svg = textOf(await sticker(RING, { 'vectorize.cutLine.offsetMm': offsetMm }));
        expect(commandsOf(svg)).toMatch(/^MC{1,8}Z$/);
        const straysMm = pointsAlong(svg).map(([x, y]) =>
            Math.abs(Math.hypot(x - 150, y - 150) / 10 - 15 - offsetMm),
        );
        expect(Math.max(...straysMm)).toBeLessThan(0.1);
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

test('the PDF has the page at true size, the spot color, the pixels and a sound index', async () => {
    const file = Buffer.from((await sticker(RING, {}, 'pdf')).bytes);
    const pdf = file.toString('latin1');
    expect((pdf.match(/MediaBox \[0 0 (\S+)/)[1] / 72) * 25.4).toBeCloseTo(30 + 2 * (2 + 1));
    expect(pdf).toContain('[/Separation /CutContour /DeviceCMYK');

    const colors = pdf.match(/DeviceRGB.*Length (\d+) >>\nstream\n/);
    const start = colors.index + colors[0].length;
    const { data } = await drawShapes(300, 300, RING);
    const stored = Buffer.from(unzlibSync(file.subarray(start, start + Number(colors[1]))));
    expect(stored.equals(Buffer.from(data.filter((byte, at) => at % 4 < 3)))).toBe(true);

    const index = pdf.slice(pdf.match(/startxref\n(\d+)/)[1]).match(/\d{10}(?= 00000 n)/g);
    expect(index.map((offset) => pdf.slice(offset).split('\n', 1)[0])).toEqual(
        [1, 2, 3, 4, 5, 6].map((number) => `${number} 0 obj`),
    );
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
