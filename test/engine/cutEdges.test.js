import meanBy from 'lodash/meanBy.js';
import { allPixels, AUTO, shapesOn } from '../support/cutouts.js';
import { savedWith } from '../support/nodeEngine.js';
import { bitmapOf, decodeWithSharp, difference, pixelAt, sharpOf } from '../support/pictures.js';
import { pixelsWhere } from '../support/pixelSearch.js';

const disc = (attributes) => `<circle cx="80.3" cy="60.4" r="35" ${attributes}/>`;
const blurred = (shapes, sigma) =>
    `<filter id="f" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="${sigma}"/></filter><g filter="url(#f)">${shapes}</g>`;
const asJpeg = (bitmap) => sharpOf(bitmap).jpeg({ quality: 85 }).toBuffer();
const isPartial = (pixel) => pixel[3] > 0 && pixel[3] < 255;
const lightestOnBlack = (cut) =>
    Math.max(
        ...allPixels(cut).map(
            ([red, green, blue, alpha]) => (Math.max(red, green, blue) * alpha) / 255,
        ),
    );

/** The least error that making pixels either clear or opaque by their color can reach. */
function errorOfBestHardCut(source, truth) {
    const [red, green, blue] = pixelAt(source, 0, 0);
    const errors = [40, 80, 120, 160, 200].map((limit) => {
        const cut = bitmapOf(source.width, source.height, (x, y) => {
            const [r, g, b] = pixelAt(source, x, y);
            return [r, g, b, Math.hypot(r - red, g - green, b - blue) > limit ? 255 : 0];
        });
        return difference(cut, truth).overall;
    });
    return Math.min(...errors);
}

test('a smooth red disc on blue gets an edge of pure red at partial alpha', async () => {
    const edge = allPixels(
        await savedWith(await shapesOn('blue', disc('fill="red"')), AUTO),
    ).filter(isPartial);
    expect(edge.length).toBeGreaterThan(200);
    expect(new Set(edge.map((pixel) => pixel.slice(0, 3).join()))).toEqual(new Set(['255,0,0']));
});

test.each([
    ['sharp', disc(''), false, 1],
    ['sharp, from JPEG', disc(''), true, 24],
    ['a little out of focus', blurred(disc(''), 0.7), false, 12],
    ['out of focus', blurred(disc(''), 3), false, 8],
    ['out of focus, from JPEG', blurred(disc(''), 3), true, 16],
])(
    'a black disc cut from white shows no light pixel on black: %s',
    async (kind, shapes, isJpeg, most) => {
        const picture = await shapesOn('white', shapes);
        const cut = await savedWith(isJpeg ? await asJpeg(picture) : picture, AUTO);
        expect(lightestOnBlack(cut)).toBeLessThanOrEqual(most);
        expect(pixelAt(cut, 80, 60)).toEqual([0, 0, 0, 255]);
    },
);

test.each([
    ['PNG', false, 1 / 20],
    ['JPEG', true, 1 / 2],
])(
    'artwork of several colors from %s comes far closer than a hard cut',
    async (format, isJpeg, share) => {
        const shapes = `<circle cx="40" cy="40" r="28" fill="#E03020"/>
        <path d="M90 10l60 15-40 45z" fill="#203090"/>
        <path d="M10 100q70-30 140 5" fill="none" stroke="black" stroke-width="5"/>`;
        const truth = await shapesOn('none', shapes);
        const flat = await shapesOn('#40E080', shapes);
        const file = isJpeg ? await asJpeg(flat) : flat;
        const hard = errorOfBestHardCut(isJpeg ? await decodeWithSharp(file) : flat, truth);
        expect(difference(await savedWith(file, AUTO), truth).overall).toBeLessThan(share * hard);
    },
);

test.each([
    ['PNG', false, 1.5],
    ['JPEG', true, 6],
])(
    'from %s, the interior keeps its bytes and the outside is exactly clear',
    async (format, isJpeg, band) => {
        const depthAt = (x, y) => 40 - Math.hypot(x - 50, y - 50);
        const textured = bitmapOf(100, 100, (x, y) =>
            depthAt(x, y) > 0 ? [150 + ((x * y) % 31), 60 + ((x + y) % 17), 40] : [255, 255, 255],
        );
        const file = isJpeg ? await asJpeg(textured) : textured;
        const source = isJpeg ? await decodeWithSharp(file) : textured;
        const cut = await savedWith(file, AUTO);
        const expected = bitmapOf(100, 100, (x, y) => {
            if (depthAt(x, y) < -1.5) return [0, 0, 0, 0];
            return pixelAt(depthAt(x, y) > band ? source : cut, x, y);
        });
        expect(difference(cut, expected).overall).toBe(0);
    },
);

test('a hairline and a thin gray outline stay solid', async () => {
    const shapes =
        '<path d="M10 10h140v1h-140z"/><path d="M40 40h80v50h-80z" stroke="gray" stroke-width="2"/>';
    const cut = await savedWith(await shapesOn('white', shapes), AUTO);
    expect(difference(cut, await shapesOn('none', shapes)).overall).toBe(0);
});

test('a pale mat around something dark is no fade', async () => {
    const shapes = '<path d="M20 20h120v80H20z" fill="#D8D8D8"/><path d="M32 32h96v56H32z"/>';
    const cut = await savedWith(await shapesOn('white', shapes), AUTO);
    expect(difference(cut, await shapesOn('none', shapes)).overall).toBe(0);
});

test('a thin line from JPEG gets back the color that bled away', async () => {
    const line = await shapesOn(
        'white',
        '<path d="M10 20l140 70" stroke="#D02040" stroke-width="2"/>',
    );
    const strong = allPixels(await savedWith(await asJpeg(line), AUTO)).filter(
        (pixel) => pixel[3] > 128,
    );
    expect(meanBy(strong, ([red, green]) => red - green)).toBeGreaterThan(0.75 * (0xd0 - 0x20));
});

describe('a cartoon with a thin outline', () => {
    const CARTOON = disc('fill="#96D6FF" stroke="#37474F" stroke-width="2"');
    const isInsideOutline = (x, y) => Math.hypot(x + 0.5 - 80.3, y + 0.5 - 60.4) < 34.5;

    test.each([
        ['PNG', '#00B140', false],
        ['JPEG', '#00B140', true],
        ['JPEG', 'white', true],
    ])('has no holes behind the outline, from %s on %s', async (format, background, isJpeg) => {
        const picture = await shapesOn(background, CARTOON);
        const cut = await savedWith(isJpeg ? await asJpeg(picture) : picture, AUTO);
        const isHole = (pixel, x, y) => isInsideOutline(x, y) && pixel[3] < 255;
        expect(pixelsWhere(cut, isHole)).toEqual([]);
    });
});

test('the ringing of a poor JPEG leaves no speck of the background', async () => {
    const bars =
        '<path d="M21 19h18v70H21zM52 19h45v15H83v55H66V34H52zM105 19h16l9 45 9-45h16l-16 70h-18z" fill="#FCA311"/>';
    const file = await sharpOf(await shapesOn('#14213D', bars))
        .jpeg({ quality: 60 })
        .toBuffer();
    const isDarkSpeck = ([red, , , alpha]) => alpha > 127 && red < 127;
    expect(pixelsWhere(await savedWith(file, AUTO), isDarkSpeck)).toEqual([]);
});
