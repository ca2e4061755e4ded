import { normalizeHex } from '../../src/engine/color.js';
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
