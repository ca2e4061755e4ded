import { requireOptionalNativeModule } from 'expo';

/** modules/kisscut-device, or null on Android and in Expo Go. */
export default requireOptionalNativeModule('KisscutDevice');
