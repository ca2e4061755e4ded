// In a browser, useBrowserStyles sets the color scheme.
export default function applyColorScheme() {}
