import 'react-native-gesture-handler/jestSetup';
import { AppState, Platform } from 'react-native';
import { phone, resetPhone } from '../../standIns/phone/phone.js';
import NATIVE_MODULES from '../../standIns/phone/nativeModules.js';

// The Expo libraries' own JavaScript runs. Only the native modules beneath it are stand-ins.
const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const inPreset = core[lookUp];
    core[lookUp] = (name) => (name in NATIVE_MODULES ? NATIVE_MODULES[name] : inPreset(name));
}

jest.mock('@shopify/react-native-skia', () => require('../../standIns/phone/skia.js').default);
jest.mock('expo-image', () => require('../../standIns/phone/expoImage.js'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('../../standIns/memoryStorage.js').default(),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's AbortSignal has neither of these.
class PhoneAbortController extends AbortController {
    constructor() {
        super();
        Object.defineProperties(this.signal, { reason: {}, throwIfAborted: {} });
    }
}

globalThis.AbortController = PhoneAbortController;
globalThis.requestIdleCallback = (callback) => setImmediate(callback);
Object.defineProperty(Platform, 'Version', { get: () => phone.version });

AppState.addEventListener = (type, listener) => phone.events.addListener(type, listener);

// React's development build captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 15;

beforeEach(resetPhone);
