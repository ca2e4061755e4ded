// Phones and tablets are worked by touch: they have no tooltips, shortcuts or wheel.

export const hasKeyboard = false;

export const COMMAND_KEY = null;

export function tooltipRef() {}

export function useShortcuts() {}

export function useWheelZoom() {}
