import { Zlib } from 'fflate';
import { hexToRgba } from '../color.js';
import { joinBytes } from '../formats/containers/binary.js';
import { textBytes } from '../formats/writers/fields.js';
import { chain, scaling, translation } from '../geometry.js';
import { writePoints } from '../tracing/outlines.js';
import { CUT_WIDTH_MM, MM_AN_INCH } from './stickerLayout.js';

const POINTS_AN_INCH = 72;

const numbers = (...list) => list.map((number) => Number(number.toFixed(6))).join(' ');

/** Any text as a PDF name: each byte but a letter or a digit is spelled in hex. */
function nameOf(text) {
    const spelled = Array.from(textBytes(text), (byte) => {
        const letter = String.fromCharCode(byte);
        return /[A-Za-z\d]/.test(letter) ? letter : `#${byte.toString(16).padStart(2, '0')}`;
    });
    return `/${spelled.join('')}`;
}

const streamOf = (entries, bytes) =>
    joinBytes([
        textBytes(`<< ${entries} /Length ${bytes.length} >>\nstream\n`),
        bytes,
        textBytes('\nendstream'),
    ]);

/** Transparent pixels become white. Readers resample color without alpha, so black would fringe. */
function extractRgb(rgba) {
    const rgb = new Uint8Array((rgba.length / 4) * 3).fill(255);
    for (let source = 0, target = 0; source < rgba.length; source += 4, target += 3) {
        if (rgba[source + 3] === 0) continue;
        rgb[target] = rgba[source];
        rgb[target + 1] = rgba[source + 1];
        rgb[target + 2] = rgba[source + 2];
    }
    return rgb;
}

function extractAlpha(rgba) {
    const alpha = new Uint8Array(rgba.length / 4);
    for (let index = 0; index < alpha.length; index++) alpha[index] = rgba[index * 4 + 3];
    return alpha;
}

/** An image object with the samples that `extractSamples(rgba)` returns for each band of rows. */
async function writeImageObject({ width, height, data }, extractSamples, entries, job) {
    const parts = [];
    const deflater = new Zlib({ level: 3 }, (part) => parts.push(part));
    await job.inBands({ width, height }, (top, bottom) => {
        const band = data.subarray(top * width * 4, bottom * width * 4);
        deflater.push(extractSamples(band), bottom === height);
    });
    const format = `/Width ${width} /Height ${height} /BitsPerComponent 8 /Filter /FlateDecode`;
    return streamOf(`/Type /XObject /Subtype /Image ${format} ${entries}`, joinBytes(parts));
}

/** A file of objects, which are numbered from 1 and start with the catalog. */
function fileOf(objects) {
    const parts = [textBytes('%PDF-1.4\n%âãÏÓ\n')];
    const table = ['0000000000 65535 f \n'];
    let end = parts[0].length;
    objects.forEach((object, index) => {
        table.push(`${String(end).padStart(10, '0')} 00000 n \n`);
        for (const part of [textBytes(`${index + 1} 0 obj\n`), object, textBytes('\nendobj\n')]) {
            parts.push(part);
            end += part.length;
        }
    });
    const trailer = `trailer\n<< /Size ${table.length} /Root 1 0 R >>\nstartxref\n${end}\n%%EOF\n`;
    return joinBytes([...parts, textBytes(`xref\n0 ${table.length}\n${table.join('')}${trailer}`)]);
}

const strokeOf = ({ start, segments }) => [
    `${writePoints([start])} m`,
    ...segments.map((points) => `${writePoints(points)} ${points.length === 1 ? 'l' : 'c'}`),
    's',
];

function writeFilledRect({ x, y, width, height }, hexColor) {
    const rgb = hexToRgba(hexColor)
        .slice(0, 3)
        .map((level) => level / 255);
    return `${numbers(...rgb)} rg ${numbers(x, y, width, height)} re f`;
}

/** One page with the picture, and the cut line in a spot color that overprints it. */
export default async function writeStickerPdf({ picture, outlines, layout, bleedColor }, job) {
    const { page, mmPerPixel, spotName } = layout;
    const bitmap = await job.pixelsOf(picture);
    const points = (mmPerPixel / MM_AN_INCH) * POINTS_AN_INCH;
    const toPage = chain(translation(-page.x, -page.y - page.height), scaling(points, -points));
    const drawing = [
        `${numbers(...toPage)} cm`,
        ...(bleedColor ? [writeFilledRect(page, bleedColor)] : []),
        `q ${numbers(bitmap.width, 0, 0, -bitmap.height, 0, bitmap.height)} cm /Picture Do Q`,
        `/Overprint gs /Spot CS 1 SCN ${numbers(CUT_WIDTH_MM / mmPerPixel)} w 1 j`,
        ...outlines.flatMap(strokeOf),
    ];
    const magenta = '<< /FunctionType 2 /Domain [0 1] /C0 [0 0 0 0] /C1 [0 1 0 0] /N 1 >>';
    const pageEntries = [
        '/Type /Page /Parent 2 0 R /Contents 4 0 R',
        `/MediaBox [${numbers(0, 0, page.width * points, page.height * points)}]`,
        '/Resources << /XObject << /Picture 5 0 R >>',
        '/ExtGState << /Overprint << /OP true /op true /OPM 1 >> >>',
        `/ColorSpace << /Spot [/Separation ${nameOf(spotName)} /DeviceCMYK ${magenta}] >> >>`,
    ];
    return fileOf([
        textBytes('<< /Type /Catalog /Pages 2 0 R >>'),
        textBytes('<< /Type /Pages /Kids [3 0 R] /Count 1 >>'),
        textBytes(`<< ${pageEntries.join('\n')} >>`),
        streamOf('', textBytes(drawing.join('\n'))),
        await writeImageObject(bitmap, extractRgb, '/ColorSpace /DeviceRGB /SMask 6 0 R', job),
        await writeImageObject(bitmap, extractAlpha, '/ColorSpace /DeviceGray', job),
    ]);
}
