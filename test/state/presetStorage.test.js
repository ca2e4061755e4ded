import createPresetKeeper from '../../src/state/presets/createPresetKeeper.js';
import { lookOf } from '../../src/state/presets/look.js';
import { freePresetName, hasNameLength } from '../../src/state/presets/presetNames.js';
import presetPictures from '../../src/state/presets/presetPictures.js';
import presetsRecord, { NO_PRESETS } from '../../src/state/presets/presetsRecord.js';
import presetsReducer, { createPreset } from '../../src/state/presets/presetsReducer.js';
import settingsRecord from '../../src/state/settingsRecord.js';
import { createStore } from '../../src/state/storeContext.js';
import storedRecord from '../../src/state/storedRecord.js';
import createMemoryStorage from '../standIns/memoryStorage.js';
import PRESETS_V1 from '../stored/presets-v1.json';
import SETTINGS_V1 from '../stored/settings-v1.json';

const { key } = presetsRecord;

function openWindow(storage) {
    const { dispatch, getState } = createStore(presetsReducer, NO_PRESETS);
    const keeper = createPresetKeeper(dispatch, storage);
    return {
        ...keeper,
        getState,
        names: () => getState().presets.map(({ name }) => name),
        add: (name) =>
            keeper.change({ type: 'add', preset: createPreset({ name, ...lookOf({}, ['trim']) }) }),
    };
}

async function namesAfterRestart(storage) {
    const restarted = openWindow(storage);
    await restarted.load();
    return restarted.names();
}

const storageWith = (text, under = key) => createMemoryStorage({ [under]: text });

test('presets stored as version 1 are read, and written back alike', async () => {
    const storage = storageWith(JSON.stringify(PRESETS_V1));
    const app = openWindow(storage);
    await app.load();
    expect({ version: 1, ...app.getState() }).toMatchObject(PRESETS_V1);
    await app.change({ type: 'used', id: PRESETS_V1.recent[0] });
    expect(JSON.parse(await storage.getItem(key))).toMatchObject(PRESETS_V1);
});

test('settings stored as version 1 are read', async () => {
    const storage = storageWith(JSON.stringify(SETTINGS_V1), settingsRecord.key);
    expect(await storedRecord(storage, settingsRecord).load()).toMatchObject(SETTINGS_V1.settings);
});

test("two windows keep each other's presets, also under one name", async () => {
    const storage = createMemoryStorage();
    const [one, other] = [openWindow(storage), openWindow(storage)];
    await one.add('Sticker');
    await other.add('sticker');
    await one.add('Shop');
    expect(await namesAfterRestart(storage)).toEqual(['Sticker', 'sticker 2', 'Shop']);
});

test('a preset deleted in one window is not brought back by another', async () => {
    const storage = storageWith(JSON.stringify(PRESETS_V1));
    const [one, other] = [openWindow(storage), openWindow(storage)];
    await other.load();
    await one.change({ type: 'remove', id: PRESETS_V1.presets[0].id });
    await other.add('New');
    expect(await namesAfterRestart(storage)).toEqual(['Shop photos', 'New']);
});

test('a preset that could not be stored stays, and goes along with the next write', async () => {
    const storage = createMemoryStorage();
    const app = openWindow(storage);
    storage.failing = 'setItem';
    await expect(app.add('First')).rejects.toThrow();
    storage.failing = null;
    await app.load();
    expect(app.names()).toEqual(['First']);
    await app.add('Second');
    expect(await namesAfterRestart(storage)).toEqual(['First', 'Second']);
});

const UNREADABLE = [
    ['cut short', JSON.stringify(PRESETS_V1).slice(0, -9)],
    ['of a later version', JSON.stringify({ ...PRESETS_V1, version: 2 })],
];

test.each(UNREADABLE)('a value that is %s outlives the next writes', async (kind, text) => {
    const storage = storageWith(text);
    const app = openWindow(storage);
    await expect(app.load()).rejects.toThrow();
    await app.add('One');
    await app.add('Two');
    expect(JSON.parse(await storage.getItem(key)).unreadable).toEqual([text]);
    expect(await namesAfterRestart(storage)).toEqual(['One', 'Two']);
});

test.each([['sound', JSON.stringify(PRESETS_V1)], ...UNREADABLE])(
    'only unused pictures are removed beside a value that is %s',
    async (kind, text) => {
        const used = PRESETS_V1.presets[1].pipeline.backdrop.imageUri;
        const privateFiles = {
            list: async () => [{ id: used }, { id: 'picture-unused' }],
            remove: jest.fn(),
        };
        await presetPictures({ privateFiles, storage: storageWith(text) }).removeUnused();
        expect(privateFiles.remove.mock.calls).toEqual([['picture-unused']]);
    },
);

test('a name has 1 to 40 characters, also once it is numbered', () => {
    const longest = '🍐'.repeat(40);
    expect([' ', 'a', longest, `${longest}a`].map(hasNameLength)).toEqual([
        false,
        true,
        true,
        false,
    ]);
    expect(freePresetName(longest, [{ name: longest }])).toBe(`${'🍐'.repeat(38)} 2`);
});
