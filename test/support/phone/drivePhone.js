import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Dimensions } from 'react-native';
import App from '../../../App.js';
import * as services from '../../../src/api/services.js';
import createMemoryStorage from '../../standIns/memoryStorage.js';
import { isAndroid, phone } from '../../standIns/phone/phone.js';
import { decodeWithSharp, pngOf } from '../pictures.js';
import updateLayout from './updateLayout.js';

// With a cold cache, Babel compiles a screen's lazily loaded modules inside the first wait.
configure({ asyncUtilTimeout: 60_000 });
Dimensions.set({ window: { width: 390, height: 800, scale: 1, fontScale: 1 } });

/** Something to choose in a picker, from a bitmap. */
export const itemOf = async (name, bitmap, traits) => ({
    name,
    bytes: await pngOf(await bitmap),
    ...traits,
});

async function press(role, name) {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits until the preview shows the full-size pass of the present settings. */
const settled = (name = /^Preview of /) =>
    waitFor(() => {
        updateLayout();
        expect(screen.queryByRole('img', { name, busy: false })).toBeOnTheScreen();
    });

async function choose(place, ...items) {
    phone.chooses = await Promise.all(items);
    await press('button', `Choose from ${place}`);
    return phone.chooses;
}

// On iOS the system draws the menu.
const systemMenu = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();

async function menu(entry) {
    await press('button', 'More actions');
    await chooseMenuEntry(entry);
}

async function chooseMenuEntry(entry) {
    if (isAndroid) return fireEvent.press(await screen.findByText(entry));
    const [{ options }, onChoose] = systemMenu.mock.lastCall;
    expect(options).toContain(entry);
    act(() => void onChoose(options.indexOf(entry)));
}

/** Renders the real App on the real services of the phone, but for an empty storage. */
export function launchApp() {
    render(<App services={{ ...services, storage: createMemoryStorage() }} />);
    // The engine answers in its own time, which no `act` can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** Works the app as a user does: by roles and visible names. */
export const app = {
    choose,
    menu,
    chooseMenuEntry,
    settled,
    button: (name) => press('button', name),
    radio: (name) => press('radio', name),
    toggle: (name) => press('switch', name),
    stage: (name) => press('tab', new RegExp(`^${name}`)),

    async start() {
        launchApp();
        await screen.findByText('Choose from Photos');
    },

    async open(...items) {
        const chosen = await choose('Files', ...items);
        await settled();
        return chosen;
    },

    async type(name, text) {
        const field = await screen.findByLabelText(name);
        fireEvent.changeText(field, String(text));
        fireEvent(field, 'submitEditing');
    },

    async shownSize() {
        await settled();
        return screen
            .getAllByText(/^\d+ × \d+ px$/)[0]
            .props.children.match(/\d+/g)
            .map(Number);
    },

    /** Saves the open picture to Photos as a PNG, and gives its pixels. */
    async savedPixels() {
        const before = phone.library.length;
        await press('button', 'Save');
        await press('button', 'Save As PNG');
        await waitFor(() => expect(phone.library.length).toBe(before + 1));
        await waitFor(() => expect(screen.queryByRole('heading', { name: 'Save' })).toBeNull());
        return decodeWithSharp(Buffer.from(phone.library.at(-1).bytes));
    },
};
