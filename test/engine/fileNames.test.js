import fc from 'fast-check';
import {
    baseName,
    createFreeNames,
    fileToWrite,
    safeName,
} from '../../src/engine/formats/fileNames.js';
import { SEEDED } from '../support/arbitraries.js';

const savedName = (name, format) => fileToWrite(baseName(name), { format }).name;

test.each([
    ['SKU1.MAIN.jpg', 'jpeg', 'SKU1.MAIN.jpg'],
    ['SKU1.MAIN', 'png', 'SKU1.MAIN.png'],
    ['IMG_1.JPEG', 'jpeg', 'IMG_1.jpg'],
    ['猫 Кот 🐈.heic', 'webp', '猫 Кот 🐈.webp'],
    ['../a/b:c?.png', 'tiff', '_a_b_c_.tiff'],
    ['con.png', 'png', 'con_.png'],
    ['\u200eWhatsApp Image.jpeg', 'png', 'WhatsApp Image.png'],
    ['~draft~.png', 'png', 'draft~.png'],
    ['.png', 'png', 'image.png'],
])('%s saved as %s is %s', (name, format, expected) => {
    expect(savedName(name, format)).toBe(expected);
});

test('a name that is taken, in any letter case, gets a number', () => {
    const freeName = createFreeNames(['B.PNG', 'b-2.png']);
    const names = ['a.png', 'a.jpg', 'b.tif'].map((name) => freeName(savedName(name, 'png')));
    expect(names).toEqual(['a.png', 'a-2.png', 'b-3.png']);
});

test('any text gives a name that fits a file system', () => {
    const check = (text) => {
        const name = safeName(text);
        expect(name).toMatch(/^[^\s./\\][^/\\:*?"<>|]*$/);
        expect(name.isWellFormed()).toBe(true);
        expect(Buffer.byteLength(`${name}-5000.tiff`)).toBeLessThanOrEqual(255);
    };
    fc.assert(
        fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), check),
        SEEDED,
    );
});
