import { useCallback, useEffect, useState } from 'react';
import { captureFocus, measureFocusedControl } from '../utilities/focus';
import Menu from './Menu.js';
import { MenuContext } from './useMenu.js';

/**
 * Shows menus on Android and desktop. The action sheet library's own sheet is not used: it has no
 * accessible name, clips large text and ignores reduced motion.
 */
export default function MenuProvider({ children }) {
    const [menu, setMenu] = useState(null);
    const [selection, setSelection] = useState(null);

    const showMenu = useCallback((entries, title) => {
        const anchor = measureFocusedControl();
        setMenu({ title, entries: entries.filter(Boolean), anchor, restoreFocus: captureFocus() });
    }, []);

    function selectEntry(entry) {
        setSelection({ entry, restoreFocus: menu.restoreFocus });
        setMenu(null);
    }

    // Runs after the menu has closed, so a dialog that the entry opens returns focus to the opener.
    useEffect(() => {
        selection?.restoreFocus();
        selection?.entry?.onPress();
    }, [selection]);

    return (
        <MenuContext value={showMenu}>
            {children}
            {menu && <Menu {...menu} onSelect={selectEntry} />}
        </MenuContext>
    );
}
