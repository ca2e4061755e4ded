import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';
import {
    clipboard,
    destinations,
    files,
    originals,
    photos,
    privateFiles,
} from '../../src/api/services.js';
import { SAMPLES } from '../../src/utilities/samples.js';
import { cachedFiles, fileAt, filesUnder, storeFile } from '../standIns/phone/fileSystem.js';
import kisscutDevice from '../standIns/phone/kisscutDevice.js';
import { isAndroid, phone } from '../standIns/phone/phone.js';

const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const textOf = (bytes) => Buffer.from(bytes).toString();
const png = (name, text = 'new') => ({ name, bytes: bytesOf(text), type: 'image/png' });
const contents = (list) => list.map(({ name, bytes }) => [name, textOf(bytes)]);

async function arrived(picking) {
    const [pick] = (await picking).picks;
    return { ...pick, ...(await pick.download?.())?.[0] };
}

describe('picking', () => {
    it("gives a photo's own bytes under its own name", async () => {
        phone.chooses = [png('IMG_1.heic', 'original')];
        const { name, source, sourceKind } = await arrived(photos.pick());
        expect([name, sourceKind, textOf(await files.readBytes(source))]).toEqual([
            'IMG_1.heic',
            'photos',
            'original',
        ]);
    });

    it('gives nothing when the user cancels', async () => {
        expect([await photos.pick(), await files.pickPictures()]).toEqual([
            { picks: [] },
            { picks: [] },
        ]);
        expect([await photos.pickOne(), await files.pickOne('image/*')]).toEqual([
            undefined,
            undefined,
        ]);
    });

    it('gives a single photo or file that can be read at once', async () => {
        phone.chooses = [png('mark.png', 'original')];
        for (const { source } of [await photos.pickOne(), await files.pickOne('image/*')]) {
            expect(textOf(await files.readBytes(source))).toBe('original');
        }
    });

    it('names a full disk as the cause of a failed copy', async () => {
        phone.chooses = [png('a.png')];
        const copySpy = isAndroid
            ? jest.spyOn(File.prototype, 'copy')
            : jest.spyOn(kisscutDevice, 'download');
        copySpy.mockRejectedValueOnce(
            isAndroid ? new Error('write failed: ENOSPC') : { code: 'ERR_DISK_FULL' },
        );
        await expect(arrived(files.pickPictures())).rejects.toMatchObject({
            code: 'save.diskFull',
        });
    });

    it('reads the start of a bundled sample, and says when a file is gone', async () => {
        const { source } = await files.pickOfAsset(SAMPLES[0]);
        expect(textOf(await files.readBytes(source, 4))).toMatch(/^.PNG$/);
        await expect(files.readBytes('file:///mock/cache/gone')).rejects.toMatchObject({
            code: 'open.unreadable',
        });
    });
});

describe('saving over an original', () => {
    async function replace(traits) {
        const original = { ...png('a.png', 'the long original'), ...traits };
        phone.chooses = [original];
        const handle = await originals.claim(await arrived(files.pickPictures()));
        const failure = await originals
            .replace(handle, bytesOf(traits.text), original.name)
            .catch(({ code }) => code);
        expect(await originals.read(handle)).toEqual(fileAt(original.uri).bytes);
        return [failure, textOf(fileAt(original.uri).bytes)];
    }

    it('writes the real file and leaves nothing of its old end', async () => {
        expect(await replace({ text: 'short' })).toEqual([undefined, 'short']);
    });

    it('leaves it whole when the disk fills up midway', async () => {
        phone.roomLeft = 20;
        expect(await replace({ text: 'x'.repeat(50) })).toEqual([
            'save.diskFull',
            'the long original',
        ]);
    });

    it('leaves it whole when its provider is read-only', async () => {
        expect(await replace({ text: 'short', isReadOnly: true })).toEqual([
            'save.refused',
            'the long original',
        ]);
    });
});

describe('destinations', () => {
    it('adds a photo under any name, and leaves no temporary file', async () => {
        const before = cachedFiles().length;
        await (await destinations.open('photos')).write(png("Léa's 猫 [1] #2 50%!.png"));
        expect(contents(phone.library)).toEqual([["Léa's 猫 [1] #2 50%!.png", 'new']]);
        expect(cachedFiles()).toHaveLength(before);
    });

    it('says when Photos is refused, or cannot hold the file', async () => {
        if (isAndroid) phone.version = 29;
        phone.allows.adding = false;
        const { write } = await destinations.open('photos');
        await expect(write(png('a.png'))).rejects.toMatchObject({ code: 'photosDenied' });
        await expect(write(png('a.svg'))).rejects.toMatchObject({ code: 'notAPhoto' });
    });

    it('numbers a name that the folder has in any letter case', async () => {
        const sink = await destinations.open('files');
        storeFile(`${phone.folder}My%20Cat.PNG`, bytesOf('old'));
        expect([sink.folderName, await sink.write(png('my cat.png'))]).toEqual([
            'Shop',
            'my cat-2.png',
        ]);
        expect(contents(filesUnder(phone.folder))).toEqual([
            ['My Cat.PNG', 'old'],
            ['my cat-2.png', 'new'],
        ]);
    });

    it('leaves no half-written file in the folder', async () => {
        phone.roomLeft = 1;
        const sink = await destinations.open('files');
        await expect(sink.write(png('a.png'))).rejects.toMatchObject({ code: 'save.diskFull' });
        expect(filesUnder(phone.folder)).toEqual([]);
    });

    it('takes a dismissed folder picker for Cancel', async () => {
        phone.choosesFolder = false;
        expect(await destinations.open('files')).toBeNull();
    });

    it('shares a file that the other app can still read afterwards', async () => {
        await (await destinations.open('share')).write(png('a.png'));
        expect(contents(phone.shared.map(({ uri }) => fileAt(uri)))).toEqual([['a.png', 'new']]);
    });

    it('shares several files as one ZIP', async () => {
        const sink = await destinations.open('share', { many: true });
        await Promise.all([sink.write(png('a.png', 'one')), sink.write(png('a.png', 'two'))]);
        await sink.close();
        const entries = Object.entries(unzipSync(fileAt(phone.shared[0].uri).bytes));
        expect(entries.map(([name, bytes]) => [name, textOf(bytes)])).toEqual([
            ['a.png', 'one'],
            ['a-2.png', 'two'],
        ]);
    });
});

it('copies text and pictures that are still being made', async () => {
    await clipboard.copyText(Promise.resolve('<svg/>'));
    expect(phone.clipboard).toBe('<svg/>');
    await clipboard.copyPicture(Promise.resolve(bytesOf('picture')));
    expect(textOf(phone.clipboard)).toBe('picture');
});

it('keeps private files by id, out of backups', async () => {
    const id = await privateFiles.add(bytesOf('mark'), 'picture');
    await privateFiles.add(bytesOf('other'), 'original');
    expect(textOf(await files.readBytes(id))).toBe('mark');
    expect(await privateFiles.list('picture')).toEqual([
        { id, size: 4, addedAt: expect.any(Number) },
    ]);
    if (!isAndroid)
        expect(kisscutDevice.excludeFromBackup).toHaveBeenCalledWith(
            'file:///mock/document/private/',
        );
    await privateFiles.remove(id);
    expect(await privateFiles.list('picture')).toEqual([]);
});
