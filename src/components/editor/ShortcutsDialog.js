import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../state/SettingsContext.js';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import { COMMAND_KEY } from '../../utilities/pointerAndKeys';
import Dialog from '../Dialog.js';
import Label from '../Label.js';
import SwitchRow from '../SwitchRow.js';
import { COMMANDS } from './commands.js';

export default function ShortcutsDialog({ onClose }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { settings, changeSettings } = useSettings();
    return (
        <Dialog title={t('shortcuts.title')} onClose={onClose}>
            <SwitchRow
                leads
                label={t('shortcuts.singleKeys')}
                value={settings.singleKeyShortcuts}
                onChange={(singleKeyShortcuts) => changeSettings({ singleKeyShortcuts })}
            />
            {COMMANDS.map(({ label, shown }) => (
                <View key={label} style={[layout.wrap, styles.shortcut]}>
                    <Label style={styles.description}>{t(label)}</Label>
                    <Label kind="strong" style={styles.keys}>
                        {shown.replace('$mod', COMMAND_KEY)}
                    </Label>
                </View>
            ))}
        </Dialog>
    );
}

const useStyles = themedStyles((theme) => ({
    shortcut: { justifyContent: 'flex-end' },
    description: { flexGrow: 1, flexBasis: '55%' },
    keys: {
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: RADIUS.field,
        backgroundColor: theme.well,
    },
}));
