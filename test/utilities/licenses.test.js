import { dependencies } from '../../package.json';
import { BUNDLED_COMPONENTS, LICENSES } from '../../src/licenses/licenses.js';

test('every dependency is listed (if not, run `npm run licenses`)', () => {
    const listedNames = BUNDLED_COMPONENTS.map(({ name }) => name);
    expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('the license texts are exactly those that the components use', () => {
    const usedLicenses = new Set(BUNDLED_COMPONENTS.flatMap(({ licenses }) => licenses));
    expect(usedLicenses).toEqual(new Set(Object.keys(LICENSES)));
});
