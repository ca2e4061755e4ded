import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { isAndroid, phone } from '../standIns/phone/phone.js';
import { app, itemOf } from '../support/phone/drivePhone.js';
import findLayoutFaults from '../support/phone/findLayoutFaults.js';
import updateLayout from '../support/phone/updateLayout.js';
import { drawShapes } from '../support/pictures.js';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DEVICES = {
    'a small phone': { width: 360, height: 667, insets: { top: 24 }, keyboardHeight: 300 },
    'a phone with large text': {
        width: 390,
        height: 844,
        fontScale: 2,
        insets: { top: 47, bottom: 34 },
        keyboardHeight: 336,
    },
    'a phone in landscape': {
        width: 844,
        height: 390,
        insets: { left: 47, right: 47, bottom: 21 },
        keyboardHeight: 209,
    },
    'a tablet': { width: 744, height: 1133, insets: { top: 24, bottom: 20 }, keyboardHeight: 340 },
    'a wide tablet': { width: 1180, height: 820, insets: { top: 24 }, keyboardHeight: 422 },
};

const disc = drawShapes(60, 40, '<circle cx="30" cy="20" r="15"/>');
const createItem = (index) => itemOf(`Spring catalog, blue mug, photo ${index}.png`, disc);

function setDevice({ width, height, fontScale = 1, insets }) {
    phone.insets = { ...NO_INSETS, ...insets };
    act(() => Dimensions.set({ window: { width, height, fontScale, scale: 1 } }));
}

/** Ends on the small phone, whose menu leads to the other screens. */
function findFaultsOnAllDevices() {
    return Object.entries(DEVICES)
        .reverse()
        .flatMap(([deviceName, device]) => {
            setDevice(device);
            return findLayoutFaults().map((fault) => `${fault} on ${deviceName}`);
        });
}

async function openKeyboard({ width, height, keyboardHeight }) {
    const screenY = height - keyboardHeight;
    const event = { endCoordinates: { screenX: 0, screenY, width, height: keyboardHeight } };
    await act(async () =>
        DeviceEventEmitter.emit(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', event),
    );
    return screenY;
}

beforeEach(async () => {
    setDevice(DEVICES['a small phone']);
    await app.start();
});

describe('controls are large enough, apart and inside the safe area', () => {
    it('on Start', () => expect(findFaultsOnAllDevices()).toEqual([]));

    it.each(['Trim/Transform', 'Background'])('in the Editor under %s', async (stage) => {
        await app.open(createItem(1), createItem(2));
        await app.stage(stage);
        expect(findFaultsOnAllDevices()).toEqual([]);
    });

    it('on Save', async () => {
        await app.open(createItem(1));
        await app.button('Save');
        await app.radio('JPEG');
        expect(findFaultsOnAllDevices()).toEqual([]);
    });

    it.each(['Save as preset', 'Save all', 'Presets', 'Settings'])('on %s', async (entry) => {
        await app.open(createItem(1), createItem(2));
        await app.menu(entry);
        expect(findFaultsOnAllDevices()).toEqual([]);
    });
});

it.each(Object.keys(DEVICES))('keeps the picture above the keyboard on %s', async (deviceName) => {
    setDevice(DEVICES[deviceName]);
    await app.open(createItem(1));
    const keyboardTop = await openKeyboard(DEVICES[deviceName]);

    const preview = screen.getByRole('img', { name: /^Preview of / });
    const { frame } = updateLayout().find(({ instance }) => instance === preview);
    expect(frame.height).toBeGreaterThanOrEqual(60);
    expect(frame.y + frame.height).toBeLessThanOrEqual(keyboardTop);
});
