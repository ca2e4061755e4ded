import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../styles/theme.js';
import { MenuContext } from './useMenu.js';

/** Shows menus in the system's action sheet. */
export default function MenuProvider({ children }) {
    const { t } = useTranslation();
    const theme = useTheme();
    const actionSheetRef = useRef(null);

    function showMenu(candidates, title) {
        const entries = candidates.filter(Boolean);
        const options = {
            title,
            options: [...entries.map(({ label }) => label), t('common.cancel')],
            cancelButtonIndex: entries.length,
            destructiveButtonIndex: entries.flatMap(({ destructive }, index) =>
                destructive ? [index] : [],
            ),
            userInterfaceStyle: theme.isDark ? 'dark' : 'light',
        };
        actionSheetRef.current.showActionSheetWithOptions(options, (index) =>
            entries[index]?.onPress(),
        );
    }

    return (
        <ActionSheetProvider ref={actionSheetRef}>
            <MenuContext value={showMenu}>{children}</MenuContext>
        </ActionSheetProvider>
    );
}
