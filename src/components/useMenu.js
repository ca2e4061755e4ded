import { createContext, useContext } from 'react';

export const MenuContext = createContext(null);

/** Returns `showMenu(entries, title)`. An entry is `{ label, icon, destructive, onPress }`, or false. */
export default function useMenu() {
    return useContext(MenuContext);
}
