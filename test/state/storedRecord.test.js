import settingsRecord, { DEFAULT_SETTINGS } from '../../src/state/settingsRecord.js';
import storedRecord from '../../src/state/storedRecord.js';
import createMemoryStorage from '../standIns/memoryStorage.js';

const { key } = settingsRecord;
const changing = (changes) => (settings) => ({ ...settings, ...changes });

test('two windows keep each other’s changes', async () => {
    const storage = createMemoryStorage();
    const [one, other] = [1, 2].map(() => storedRecord(storage, settingsRecord));
    await one.update(changing({ theme: 'dark' }));
    await other.update(changing({ defaultQuality: 50 }));
    expect(await one.load()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', defaultQuality: 50 });
});

test.each(['{"version":1,"sett', '{"version":2,"settings":{}}', 'null'])(
    'the unreadable value %s outlives later writes',
    async (text) => {
        const storage = createMemoryStorage({ [key]: text });
        const record = storedRecord(storage, settingsRecord);
        await expect(record.load()).rejects.toThrow();
        await record.update(changing({ theme: 'dark' }));
        await record.update(changing({ theme: 'light' }));
        expect((await record.load()).theme).toBe('light');
        expect(JSON.parse(await storage.getItem(key)).unreadable).toEqual([text]);
    },
);

test('nothing is written while the storage cannot be read', async () => {
    const storage = createMemoryStorage({ [key]: 'precious' });
    storage.failing = 'getItem';
    await expect(storedRecord(storage, settingsRecord).update(changing({}))).rejects.toThrow();
    storage.failing = null;
    expect(await storage.getItem(key)).toBe('precious');
});

test('a setting out of range takes its default, and the others stay', async () => {
    const stored = { version: 1, settings: { theme: 'dark', defaultQuality: 900 } };
    const storage = createMemoryStorage({ [key]: JSON.stringify(stored) });
    expect(await storedRecord(storage, settingsRecord).load()).toEqual({
        ...DEFAULT_SETTINGS,
        theme: 'dark',
    });
});
