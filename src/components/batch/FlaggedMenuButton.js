import { useTranslation } from 'react-i18next';
import { isFlagged } from '../../state/batch/batchEntries.js';
import useRecut from '../../state/batch/useRecut.js';
import { awaitsSave } from '../../state/queueReducer.js';
import Button from '../Button.js';
import useMenu from '../useMenu.js';

/** Offers the commands for the flagged `entries`, of which there must be at least one. */
export default function FlaggedMenuButton({ entries, onMenuOpen, onOpen, onSave }) {
    const { t } = useTranslation();
    const showMenu = useMenu();
    const recut = useRecut(entries);

    function openMenu() {
        const flagged = entries.filter(isFlagged);
        const unflaggedItems = entries
            .filter((entry) => entry.isChecked && !isFlagged(entry))
            .map(({ item }) => item)
            .filter(awaitsSave);
        const commands = [
            recut.count > 0 && {
                label: t('batch.recut', { count: recut.count, mode: recut.modeName }),
                onPress: recut.applyMode,
            },
            {
                label: t('batch.touchUpFirst', { name: flagged[0].item.name }),
                onPress: () => onOpen(flagged[0].id, flagged[0].doubt),
            },
            unflaggedItems.length > 0 && {
                label: t('batch.saveUnflagged', { count: unflaggedItems.length }),
                onPress: () => onSave(unflaggedItems),
            },
        ];
        onMenuOpen();
        showMenu(commands, t('batch.doubtful', { count: flagged.length }));
    }

    return <Button kind="link" label={t('batch.fixOrSkip')} onPress={openMenu} />;
}
