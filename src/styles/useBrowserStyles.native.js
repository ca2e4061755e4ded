// Phones draw their own focus indicator and scroll bars, and have no tooltips.
export default function useBrowserStyles() {}
