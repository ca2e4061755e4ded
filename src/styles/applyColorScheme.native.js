import { Appearance } from 'react-native';

/** Makes the keyboard, the pickers and the system bars follow the `theme` setting. */
export default function applyColorScheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
