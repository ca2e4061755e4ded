import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { app, itemOf } from '../support/phone/drivePhone.js';
import updateLayout from '../support/phone/updateLayout.js';
import { bitmapOf, pixelAt } from '../support/pictures.js';

const picture = bitmapOf(200, 100, (x, y) => [x, y, 90]);

async function performAction(role, name, actionName) {
    const control = await waitFor(() => {
        updateLayout();
        return screen.getByRole(role, { name });
    });
    expect(control.props.accessibilityActions.map((action) => action.name)).toContain(actionName);
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}

const waitForAnnouncement = (text) =>
    waitFor(() =>
        expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(text, {
            queue: true,
        }),
    );

beforeEach(async () => {
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
    await app.start();
    await app.open(itemOf('ramp.png', picture));
});

test('a crop is sized and moved by screen reader actions', async () => {
    await app.button('Adjust crop');
    await performAction('adjustable', 'Crop, right edge', 'decrement');
    await performAction('adjustable', 'Crop, top edge', 'Increase by 1 px');
    await performAction('application', 'Crop: 196 × 99 px, from 0, 1', 'Right');
    await app.button('Done');
    expect(await app.savedPixels()).toEqual(
        bitmapOf(196, 99, (x, y) => pixelAt(picture, x + 4, y + 1)),
    );
});

test('a slider follows a swipe and speaks its value with the unit', async () => {
    await performAction('adjustable', 'Straighten', 'decrement');
    expect(screen.getByRole('adjustable', { name: 'Straighten' })).toHaveAccessibilityValue({
        text: '-4.5°',
    });
});

test("a field's error is announced", async () => {
    await app.type('Straighten value', 460);
    await waitForAnnouncement('Enter a number from -45 to 45.');
});

test('a finished save is announced', async () => {
    await app.savedPixels();
    await waitForAnnouncement('Saved ramp.png');
});

test("the screen reader's cursor moves to the title of a new screen", async () => {
    await app.menu('Settings');
    await waitFor(() => {
        const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
        expect(`${eventType} ${view.props.children}`).toBe('focus Settings');
    });
});
