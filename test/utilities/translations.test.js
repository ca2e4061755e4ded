import uniq from 'lodash/uniq.js';
import { expo } from '../../app.json';
import i18n from '../../src/locales/i18n.js';
import { LANGUAGE_TAGS, resolveLanguage } from '../../src/locales/languages.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(group, prefix = '') {
    return Object.entries(group).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : flattenStrings(value, `${prefix}${key}.`),
    );
}

const readStrings = (tag) => new Map(flattenStrings(require(`../../src/locales/${tag}.json`)));
const getPlaceholders = (text) => (text.match(/\{+[^{}]+\}+/g) ?? []).sort();

const english = readStrings('en');

describe.each(LANGUAGE_TAGS)('%s', (tag) => {
    const strings = readStrings(tag);

    test("has English's keys, with its own plural forms", () => {
        const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions();
        const expectedKeys = [...english.keys()].flatMap((key) =>
            pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
        );
        expect([...strings.keys()].sort()).toEqual(uniq(expectedKeys).sort());
    });

    test("has English's placeholders in every string", () => {
        for (const [key, text] of strings) {
            const englishText = english.get(key.replace(PLURAL_SUFFIX, '_other'));
            expect([key, getPlaceholders(text)]).toEqual([key, getPlaceholders(englishText)]);
        }
    });
});

describe.each(LANGUAGE_TAGS.filter((tag) => tag !== 'en'))('%s', (tag) => {
    test('leaves no English sentence untranslated', () => {
        const untranslated = [...readStrings(tag)].filter(
            ([key, text]) => text === english.get(key) && /[a-z]{2} [a-z]{2}/i.test(text),
        );
        expect(untranslated).toEqual([]);
    });

    test('has the iOS permission texts', () => {
        expect(expo.locales[tag].ios).toEqual({
            NSPhotoLibraryUsageDescription: expect.stringContaining('Kisscut'),
            NSPhotoLibraryAddUsageDescription: expect.stringContaining('Kisscut'),
        });
    });
});

test.each([
    ['ja', ['de'], 'ja'],
    ['system', ['nl', 'fr', 'en'], 'fr'],
    ['system', ['pt'], 'pt-BR'],
    ['system', ['zh'], 'zh-Hans'],
    ['system', ['nl'], 'en'],
])('preference %s with system languages %j resolves to %s', (preference, codes, expected) => {
    const systemLocales = codes.map((languageCode) => ({ languageCode }));
    expect(resolveLanguage(preference, systemLocales)).toBe(expected);
});

test.each([
    ['ru', 21, 'Сохранить 21 файл'],
    ['ru', 3, 'Сохранить 3 файла'],
    ['ru', 11, 'Сохранить 11 файлов'],
    ['pt-BR', 2, 'Salvar 2 arquivos'],
    ['zh-Hans', 1, '保存 1 个文件'],
])('%s selects the plural form for %i', async (tag, count, expected) => {
    await i18n.changeLanguage(tag);
    expect(i18n.t('batch.save', { count })).toBe(expected);
});

test("numbers use the language's separators", async () => {
    await i18n.changeLanguage('de');
    expect(i18n.t('vectorize.summary', { count: 12345, fileSize: '' })).toContain('12.345 Knoten');
});
