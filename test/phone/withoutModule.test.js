import files from '../../src/api/files';
import limits from '../../src/api/limits';
import originals from '../../src/api/originals';
import photos from '../../src/api/photos';
import { isAndroid, phone } from '../standIns/phone/phone.js';

// As in Expo Go.
jest.mock('../../src/api/phone/deviceModule.js', () => null);

const original = { name: 'a.heic', bytes: Uint8Array.of(1, 2, 3) };

beforeEach(() => void (phone.chooses = [original]));

it("picks a photo's own bytes", async () => {
    const { picks } = await photos.pick();
    expect(await files.readBytes(picks[0].source)).toEqual(original.bytes);
});

it("never takes iOS's copy of a file for the original", async () => {
    const { picks } = await files.pickPictures();
    expect(originals.accessTo(picks[0])).toBe(isAndroid ? 'held' : 'none');
});

it('says that it cannot write HEIC', () => expect(limits.heic).toBe('none'));
