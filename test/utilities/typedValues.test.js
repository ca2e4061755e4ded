import { readdirSync, readFileSync } from 'node:fs';
import { normalizeHex } from '../../src/engine/color.js';
import getUnitFactor from '../../src/utilities/getUnitFactor.js';
import parseNumber from '../../src/utilities/parseNumber.js';

test.each([
    [' 400 ', 400],
    ['400px', 400],
    ['2 000 px', 2000],
    ['2,000', 2000],
    ['2.000', 2000],
    ['85 %', 85],
    ['1,5°', 1.5],
    ['−0.3', -0.3],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['４００', 400],
    ['１．５', 1.5],
    ['12 пикс.', 12],
    ['', NaN],
    ['px', NaN],
    ['1e3', NaN],
    ['4x5', NaN],
    ['1.2.3', NaN],
])('the number in "%s" is %d', (typed, number) => {
    expect(parseNumber(typed)).toBe(number);
});

test('three decimals are decimals where thousands are out of range', () => {
    expect(parseNumber('1.125', { allowsThousands: false })).toBe(1.125);
});

test.each([
    ['8', 'mm', 1],
    ['8 cm', 'mm', 10],
    ['８ＣＭ', 'mm', 10],
    ['6"', 'mm', 25.4],
    ['6 дюйм.', 'in', 1],
    ['2 MB', 'kb', 1000],
    ['10%', undefined, 1],
    ['5 deg', 'degrees', 1],
    ['2k', 'px', NaN],
    ['50%', 'px', NaN],
    ['10 cm', 'px', NaN],
])('the factor from "%s" to %s is %d', (typed, fieldUnit, expected) => {
    expect(getUnitFactor(typed, fieldUnit)).toBe(expected);
});

test.each(readdirSync('src/locales').filter((name) => name.endsWith('.json')))(
    'a field accepts every unit as %s shows it',
    (fileName) => {
        const { units } = JSON.parse(readFileSync(`src/locales/${fileName}`));
        const isRefused = (unit) =>
            getUnitFactor(units[unit].replace('{{value}}', '5'), unit) !== 1;
        expect(Object.keys(units).filter(isRefused)).toEqual([]);
    },
);

test.each([
    ['fff', '#FFFFFFFF'],
    ['#FFF', '#FFFFFFFF'],
    [' ffffff ', '#FFFFFFFF'],
    ['#1a2b3c80', '#1A2B3C80'],
    ['＃ｆ００', '#FF0000FF'],
    ['ff', null],
    ['#12345', null],
    ['white', null],
])('the color in "%s" is %s', (typed, hex) => {
    expect(normalizeHex(typed)).toBe(hex);
});
