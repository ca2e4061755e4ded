import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import { COMMAND_KEY } from '../../utilities/pointerAndKeys';
import Dialog from '../Dialog.js';
import Label from '../Label.js';
import { COMMANDS } from './commands.js';

export default function ShortcutsDialog({ onClose }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Dialog title={t('shortcuts.title')} onClose={onClose}>
            {COMMANDS.map(({ label, shown }) => (
                <View key={label} style={layout.row}>
                    <Label style={layout.fill}>{t(label)}</Label>
                    <Label kind="strong" style={styles.keys}>
                        {shown.replace('$mod', COMMAND_KEY)}
                    </Label>
                </View>
            ))}
        </Dialog>
    );
}

const useStyles = themedStyles((theme) => ({
    keys: {
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: RADIUS.field,
        backgroundColor: theme.well,
    },
}));
