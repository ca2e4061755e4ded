import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { cachedFiles, fileAt, filesUnder } from '../standIns/phone/fileSystem.js';
import { isAndroid, phone } from '../standIns/phone/phone.js';
import { liveImages } from '../standIns/phone/skia.js';
import { app, itemOf } from '../support/phone/drivePhone.js';
import { decodeWithSharp, drawShapes, sizeOf } from '../support/pictures.js';

const disc = drawShapes(
    120,
    80,
    '<rect width="120" height="80" fill="#fff"/><circle cx="60" cy="40" r="30"/>',
);
const picture = (name, traits) => itemOf(name, disc, traits);
const sheet = () => screen.queryByRole('heading', { name: 'Downloading' });

beforeEach(app.start);

describe('downloads', () => {
    it('open a cloud photo and the others picked with it once it has arrived', async () => {
        await app.choose('Photos', picture('a.png', { inCloud: true }), picture('b.png'));
        await waitFor(() => expect(sheet()).toBeOnTheScreen());
        phone.downloads[0].finish();
        await app.settled('Preview of a.png');
        expect(screen.getByText('1 of 2 · 0 saved')).toBeOnTheScreen();
        expect(sheet()).not.toBeOnTheScreen();
    });

    it('put the preset chosen on Start on every photo', async () => {
        await app.button('Presets');
        fireEvent.press(within(await screen.findByLabelText('Die-cut sticker')).getByText('Apply'));
        await app.choose('Photos', picture('a.png', { inCloud: true }), picture('b.png'));
        await waitFor(() => expect(sheet()).toBeOnTheScreen());
        phone.downloads[0].finish();
        await app.button('Close a.png');
        await app.settled('Preview of b.png');
        expect(screen.getByRole('tab', { name: 'Stylize, in use' })).toBeOnTheScreen();
    });

    it('can go on behind a picture that is ready', async () => {
        await app.choose('Files', picture('a.png'), picture('b.png', { inCloud: true }));
        await app.button('Keep working');
        await app.settled();
        await app.savedPixels();
        await waitFor(() => expect(sheet()).toBeOnTheScreen());
        phone.downloads[0].finish();
        await app.settled('Preview of b.png');
    });

    it('can all be canceled at once', async () => {
        await app.choose(
            'Files',
            ...['a.png', 'b.png'].map((name) => picture(name, { inCloud: true })),
        );
        await app.button('Cancel all');
        expect(await screen.findByText('Choose from Files')).toBeOnTheScreen();
    });

    it('let a broken file fail alone', async () => {
        await app.choose('Files', picture('a.png', { isBroken: true }), picture('b.png'));
        expect(await screen.findByText("Couldn't open a.png")).toBeOnTheScreen();
        await app.settled('Preview of b.png');
    });

    it('point to the connection when the phone is offline', async () => {
        phone.isOffline = true;
        await app.choose('Photos', picture('a.png', { inCloud: true }));
        const cause = isAndroid ? /Check your connection/ : /this device is offline/;
        expect(await screen.findByText(cause)).toBeOnTheScreen();
    });
});

it('deletes its copy of a closed photo, but not while Undo is offered', async () => {
    const copies = () => cachedFiles().filter(({ name }) => name === 'picked').length;
    const before = copies();
    await app.choose('Photos', picture('a.png'));
    await app.settled();
    await app.button('Close a.png');
    await app.button('Undo');
    await app.settled();
    expect(copies()).toBe(before + 1);
    await app.button('Close a.png');
    await app.button('Dismiss');
    expect(copies()).toBe(before);
});

describe('saving', () => {
    it('over the original changes the real file, and frees what the picture held', async () => {
        const [original] = await app.open(picture('a.png'));
        await app.button('Rotate right');
        await app.button('Save');
        await app.button('Save Over Original');
        await screen.findByText(/All done/);
        expect(sizeOf(await decodeWithSharp(Buffer.from(fileAt(original.uri).bytes)))).toEqual([
            80, 120,
        ]);
        await waitFor(() => expect(liveImages.size).toBe(0));
        const listPreviews = () => cachedFiles().filter(({ name }) => name.startsWith('preview.'));
        await waitFor(() => expect(listPreviews()).toHaveLength(0));
    });

    it('offers Files when Photos is refused', async () => {
        if (isAndroid) phone.version = 29;
        phone.allows.adding = false;
        await app.open(picture('a.png'));
        await app.button('Save');
        await app.button('Save As PNG');
        await app.button('Save to Files');
        await screen.findByText(/All done/);
        expect(filesUnder(phone.folder).map(({ name }) => name)).toEqual(['a.png']);
    });

    it('falls back from HEIC to PNG, and says so', async () => {
        await app.open(picture('a.png'));
        await app.button('Save');
        await app.radio('HEIC');
        expect(await screen.findByText(/HEIC can't be written here/)).toBeOnTheScreen();
        await app.button(/^Save As/);
        await waitFor(() => expect(phone.library.map(({ name }) => name)).toEqual(['a.png']));
    });

    it('a batch puts every picture in Photos', async () => {
        await app.open(picture('a.png'), picture('b.png'));
        await app.menu('Save all');
        await app.button('Save 2 files');
        await waitFor(() =>
            expect(phone.library.map(({ name }) => name)).toEqual(['a.png', 'b.png']),
        );
    });

    it('a tracing copies it and exports it as SVG', async () => {
        await app.open(picture('a.png'));
        await app.stage('Vectorize');
        await app.button('Copy SVG');
        await waitFor(() => expect(phone.clipboard).toContain('<path'));
        await app.button('Export SVG');
        await waitFor(() =>
            expect(phone.shared.map(({ uri }) => fileAt(uri).name)).toEqual(['a.svg']),
        );
    });
});

if (isAndroid) {
    it("Android's back button steps out of a tool, the queue and then the Editor", async () => {
        const goBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
        await app.open(picture('a.png'), picture('b.png'));
        await app.button('Adjust crop');
        await app.button(/1 of 2/);
        goBack();
        await screen.findByLabelText('Crop ratio');
        goBack();
        expect(screen.queryByLabelText('Crop ratio')).not.toBeOnTheScreen();
        goBack();
        await app.chooseMenuEntry('Close all pictures');
        expect(await screen.findByText('Choose from Files')).toBeOnTheScreen();
    });
}
