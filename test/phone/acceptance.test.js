import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isAndroid, phone } from '../standIns/phone/phone.js';
import { app, itemOf } from '../support/phone/drivePhone.js';
import updateLayout from '../support/phone/updateLayout.js';
import { decodeWithSharp, drawShapes, pixelAt, sizeOf } from '../support/pictures.js';

const WHITE = [255, 255, 255, 255];

const logo = drawShapes(
    200,
    100,
    `<rect width="200" height="100" fill="#2563d4"/>
    <circle cx="60" cy="50" r="28" fill="none" stroke="#ffb81c" stroke-width="16"/>
    <rect x="130" y="30" width="40" height="40" fill="#fff"/>`,
);

beforeEach(app.start);

it('1. explains denied photo access, with a link to the settings', async () => {
    if (isAndroid) phone.version = 31;
    phone.allows.reading = false;
    await app.choose('Photos', itemOf('logo.png', logo));
    expect(await screen.findByText(/isn't allowed to see your photos/)).toBeOnTheScreen();
    await app.button('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
});

it('2. moves on to the second of three files once the first is saved', async () => {
    await app.open(...['a', 'b', 'c'].map((name) => itemOf(`${name}.png`, logo)));
    expect(sizeOf(await app.savedPixels())).toEqual([200, 100]);
    await app.settled('Preview of b.png');
    expect(screen.getByText('2 of 3 · 1 saved')).toBeOnTheScreen();
});

it('3. clears the blue around and inside an O, and keeps white details', async () => {
    await app.open(itemOf('logo.png', logo));
    await app.stage('Background');
    await app.radio('Auto');
    const saved = await app.savedPixels();
    expect([pixelAt(saved, 5, 5)[3], pixelAt(saved, 60, 50)[3]]).toEqual([0, 0]);
    expect(pixelAt(saved, 150, 50)).toEqual(WHITE);
});

it('4. restores an eye white under a Protect stroke', async () => {
    const face = drawShapes(
        200,
        200,
        `<rect width="200" height="200" fill="#fff"/><circle cx="100" cy="100" r="85" fill="#d43"/>
        <circle cx="100" cy="100" r="14" fill="#fff"/><circle cx="160" cy="100" r="14" fill="#fff"/>`,
    );
    await app.open(itemOf('face.png', face));
    await app.stage('Background');
    await app.radio('Auto');
    await app.radio('Protect');
    await app.settled();
    const { layout } = updateLayout().find(({ style }) => style.cursor === 'crosshair');
    const [x, y] = [layout.width / 2, layout.height / 2];
    const stroke = await waitFor(() => getByGestureTestId('tool'));
    act(() =>
        fireGestureHandler(stroke, [
            { x, y },
            { x, y },
            { x: x + 3, y },
        ]),
    );

    const saved = await app.savedPixels();
    expect(pixelAt(saved, 100, 108)).toEqual(WHITE);
    expect([pixelAt(saved, 160, 100)[3], pixelAt(saved, 5, 5)[3]]).toEqual([0, 0]);
});

it('5. gives a shadowed cut-out one size with Trim off and on', async () => {
    await app.open(itemOf('logo.png', logo));
    await app.stage('Background');
    await app.radio('Auto');
    await app.stage('Stylize');
    await app.toggle('Shadow');
    await app.type('Blur value', 20);
    const untrimmed = await app.shownSize();
    expect(untrimmed).not.toEqual([200, 100]);
    await app.stage('Trim/Transform');
    await app.toggle('Auto-trim');
    expect(sizeOf(await app.savedPixels())).toEqual(untrimmed);
});

it('6. sets the height from the width under the aspect lock', async () => {
    await app.open(itemOf('wide.png', drawShapes(1000, 500, '<rect width="1000" height="500"/>')));
    await app.stage('Resize/Canvas');
    await app.toggle('Resize');
    await app.type('Width', 400);
    await waitFor(() => expect(screen.getByLabelText('Height')).toHaveDisplayValue('200 px'));
    expect(sizeOf(await app.savedPixels())).toEqual([400, 200]);
});

it('7. warns before JPEG flattens a cut-out, and Cancel keeps the sheet open', async () => {
    await app.open(itemOf('disc.png', drawShapes(60, 60, '<circle cx="30" cy="30" r="20"/>')));
    await app.button('Save');
    await app.radio('JPEG');
    await app.button('Save As JPEG');
    await screen.findByText('JPEG has no transparency');
    await app.button('Cancel');
    await waitFor(() =>
        expect(screen.queryByText('JPEG has no transparency')).not.toBeOnTheScreen(),
    );
    expect(await screen.findByRole('button', { name: 'Save As JPEG' })).toBeOnTheScreen();
    expect(phone.library).toEqual([]);
});

it('8. saves an edited library photo as a new one', async () => {
    const original = await itemOf('IMG_0001.png', logo);
    phone.library.push(original);
    await app.choose('Photos', original);
    await app.settled();
    await app.button('Rotate right');
    await app.button('Save');
    await app.button('Save as new photo');
    await screen.findByText(/All done/);
    const photos = await Promise.all(
        phone.library.map(({ bytes }) => decodeWithSharp(Buffer.from(bytes))),
    );
    expect(photos.map(sizeOf)).toEqual([
        [200, 100],
        [100, 200],
    ]);
});

it('9. drops a cloud photo without an error when its download is canceled', async () => {
    await app.choose('Photos', itemOf('cloud.png', logo, { inCloud: true }));
    await screen.findByRole('heading', { name: 'Downloading' });
    const [download] = phone.downloads;
    if (!isAndroid) act(() => download.report(0.42));
    expect(screen.getByText(isAndroid ? /doesn't say how long/ : '42%')).toBeOnTheScreen();

    await app.button('Cancel');
    // Android's download cannot be stopped, and must not bring the photo back when it ends.
    await act(async () => download.finish());
    expect(await screen.findByText('Choose from Photos')).toBeOnTheScreen();
    expect(Boolean(download.isCanceled)).toBe(!isAndroid);
    expect(screen.queryByText(/Couldn't open/)).not.toBeOnTheScreen();
});

it('10. splits a sheet of four into four queue items', async () => {
    const tiles = [0, 1, 2, 3].map(
        (at) =>
            `<rect x="${12 + (at % 2) * 72}" y="${12 + (at >> 1) * 72}" width="60" height="60" fill="#${at * 3}5a"/>`,
    );
    await app.open(
        itemOf(
            'sheet.png',
            drawShapes(156, 156, `<rect width="156" height="156" fill="#fff"/>${tiles.join('')}`),
        ),
    );
    await app.stage('Split');
    await app.button('Split into 4 files');
    await app.button(/2 of 5/);
    await app.settled();
    for (const number of [1, 2, 3, 4]) {
        expect(await screen.findByLabelText(new RegExp(`^sheet-0${number}.png`))).toBeOnTheScreen();
    }
});

it('11. applies a preset with an outline and leaves the other stages alone', async () => {
    await app.open(itemOf('first.png', logo));
    await app.stage('Stylize');
    await app.toggle('Outline');
    await app.menu('Save as preset');
    await app.type('Name', 'Sticker');
    await screen.findByText('Saved the preset Sticker');
    await app.button('Close first.png');

    await app.open(itemOf('second.png', logo));
    await app.stage('Background');
    await app.radio('Auto');
    await app.menu('Presets');
    fireEvent.press(within(await screen.findByLabelText('Sticker')).getByText('Apply'));
    await app.stage('Stylize');
    expect(screen.getByRole('switch', { name: 'Outline' })).toBeChecked();
    const inUse = screen
        .getAllByRole('tab', { name: /in use/ })
        .map(({ props }) => props.accessibilityLabel);
    expect(inUse).toEqual(['Background, in use', 'Stylize, in use']);
});

it('12. returns to Start with an empty queue on X', async () => {
    await app.open(itemOf('logo.png', logo));
    await app.button('Close logo.png');
    await app.open(itemOf('next.png', logo));
    expect(screen.getByText('1 of 1 · 0 saved')).toBeOnTheScreen();
});
