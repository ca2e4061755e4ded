// Phones and tablets have no shortcuts or wheel, and the system handles a keyboard's focus order.

export const hasKeyboard = false;

export const COMMAND_KEY = null;

export function useShortcuts() {}

export function useWheelZoom() {}

export function getRovingTabIndex() {}

export function createArrowKeyHandler() {}
