import { screen } from '@testing-library/react-native';
import { isAndroid } from '../standIns/phone/phone.js';
import { app, itemOf } from '../support/phone/drivePhone.js';
import { drawShapes, pixelAt } from '../support/pictures.js';

// On iOS, a stand-in for SubjectMaskModule.swift that segments whatever is red.
jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const subjectMask = {
        isAvailable: () => true,
        async findMask(pixels, width, height) {
            // Expo converts no other typed array to Swift's Data.
            if (!(pixels instanceof Uint8Array)) throw new TypeError('pixels must be a Uint8Array');
            return new Uint8Array(width * height).map((_, index) =>
                pixels[4 * index] > 128 ? 255 : 0,
            );
        },
    };
    const isIos = require('react-native').Platform.OS === 'ios';
    return {
        ...expo,
        requireOptionalNativeModule: (name) =>
            isIos && name === 'SubjectMask' ? subjectMask : expo.requireOptionalNativeModule(name),
    };
});

const SHAPES = `<rect width="80" height="60" fill="#288c50"/><rect width="40" height="60" fill="#2864b4"/>
    <circle cx="40" cy="30" r="16" fill="red"/>`;

async function expectDiscCutOut() {
    const saved = await app.savedPixels();
    expect(pixelAt(saved, 40, 30)).toEqual([255, 0, 0, 255]);
    expect([pixelAt(saved, 10, 30)[3], pixelAt(saved, 70, 30)[3]]).toEqual([0, 0]);
}

beforeEach(async () => {
    await app.start();
    await app.open(itemOf('photo.png', drawShapes(80, 60, SHAPES)));
    await app.stage('Background');
});

if (isAndroid) {
    it('explains that Subject is unavailable, and cuts with Box instead', async () => {
        expect(screen.getByRole('radio', { name: 'Subject' })).toBeDisabled();
        expect(screen.getByText(/needs iOS 17 or later. Use Box/)).toBeOnTheScreen();
        await app.radio('Box');
        await expectDiscCutOut();
    });
} else {
    it("cuts with the system's subject mask", async () => {
        await app.radio('Subject');
        await expectDiscCutOut();
    });
}
