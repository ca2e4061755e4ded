import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS, RADIUS, useTheme } from '../styles/theme.js';

/** Gives `showMenu(entries, title)`. An entry is `{ label, onPress, destructive }`, or false. */
export default function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { t } = useTranslation();
    const theme = useTheme();
    const { bottom } = useSafeAreaInsets();

    return (candidates, title) => {
        const entries = candidates.filter(Boolean);
        const options = {
            title,
            options: [...entries.map(({ label }) => label), t('common.cancel')],
            cancelButtonIndex: entries.length,
            destructiveButtonIndex: entries.flatMap((entry, at) => (entry.destructive ? [at] : [])),
            destructiveColor: theme.accent,
            useModal: true,
            userInterfaceStyle: theme.isDark ? 'dark' : 'light',
            textStyle: { fontFamily: FONTS.regular, color: theme.text },
            titleTextStyle: { fontFamily: FONTS.bold, color: theme.quiet },
            containerStyle: {
                width: '100%',
                maxWidth: 480,
                alignSelf: 'center',
                paddingBottom: bottom,
                borderTopLeftRadius: RADIUS.card,
                borderTopRightRadius: RADIUS.card,
                backgroundColor: theme.card,
            },
        };
        showActionSheetWithOptions(options, (index) => entries[index]?.onPress());
    };
}
