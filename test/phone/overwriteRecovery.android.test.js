import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { originals } from '../../src/api/services.js';
import { filesUnder, storeDocument, storeFile } from '../standIns/phone/fileSystem.js';
import { app, launchApp } from '../support/phone/drivePhone.js';
import { drawShapes, pngOf } from '../support/pictures.js';

const ORIGINAL = { name: 'my photo.png', bytes: Uint8Array.of(1, 2, 3) };
const NEW_BYTES = Uint8Array.of(4, 5, 6, 7);

const backupDirectory = new Directory(Paths.document, 'overwriteBackups');
const listBackups = () => filesUnder(backupDirectory.uri);

function overwriteOriginal(traits) {
    const uri = storeDocument({ ...ORIGINAL, ...traits });
    return originals.replace(uri, NEW_BYTES, ORIGINAL.name);
}

afterEach(() => backupDirectory.delete());

test('a completed overwrite leaves no backup', async () => {
    await overwriteOriginal();
    expect(listBackups()).toEqual([]);
});

test('a refused overwrite leaves no backup', async () => {
    await expect(overwriteOriginal({ isReadOnly: true })).rejects.toThrow();
    expect(listBackups()).toEqual([]);
});

test('an overwrite that damages the original leaves a backup of it', async () => {
    const { write } = File.prototype;
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
        if (!this.uri.startsWith('content:')) return write.call(this, bytes);
        write.call(this, Uint8Array.of(0));
        throw new Error('The provider disconnected');
    });
    await expect(overwriteOriginal()).rejects.toMatchObject({ code: 'save.interrupted' });
    writeSpy.mockRestore();
    expect(listBackups()).toEqual([ORIGINAL]);
});

test('a backup that cannot be written whole is deleted', async () => {
    const { write } = File.prototype;
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
        if (!this.uri.startsWith(backupDirectory.uri)) return write.call(this, bytes);
        write.call(this, bytes.subarray(0, 1));
        throw new Error('No space left on device');
    });
    await expect(overwriteOriginal()).rejects.toMatchObject({ code: 'save.diskFull' });
    writeSpy.mockRestore();
    expect(listBackups()).toEqual([]);
});

describe('a backup from an earlier launch', () => {
    let launchCount = 0;

    beforeEach(async () => {
        const bytes = await pngOf(await drawShapes(30, 20, '<circle r="9"/>'));
        storeFile(new File(backupDirectory, `launch-${++launchCount}`, ORIGINAL.name).uri, bytes);
        // The backup opens the Editor at once, so the Start screen may never be found.
        launchApp();
        await app.settled('Preview of my photo.png');
    });

    test('opens with a warning', async () => {
        expect(await app.shownSize()).toEqual([30, 20]);
        expect(screen.getByText(/Saving over my photo.png was interrupted/)).toBeOnTheScreen();
    });

    test('is deleted once it is saved and Reopen is dismissed', async () => {
        await app.savedPixels();
        await screen.findByText('All done');
        fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' }).at(-1));
        await waitFor(() => expect(listBackups()).toEqual([]));
    });
});
