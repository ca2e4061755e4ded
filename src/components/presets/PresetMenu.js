import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotify } from '../../state/NoticeContext.js';
import usePresetFiles from '../../state/presets/usePresetFiles.js';
import { usePresets } from '../../state/PresetsContext.js';
import IconButton from '../IconButton.js';
import useMenu from '../useMenu.js';
import RenameDialog from './RenameDialog.js';

export default function PresetMenu({ preset }) {
    const { t } = useTranslation();
    const { change } = usePresets();
    const { exportFile } = usePresetFiles();
    const notify = useNotify();
    const showMenu = useMenu();
    const [isRenaming, setRenaming] = useState(false);
    const { id, name } = preset;

    function remove() {
        change({ type: 'remove', id });
        notify({
            text: t('presets.deleted', { name }),
            action: { label: t('common.undo'), onPress: () => change({ type: 'add', preset }) },
        });
    }

    const entries = [
        { label: t('presets.rename'), onPress: () => setRenaming(true) },
        { label: t('presets.export'), onPress: () => exportFile([preset]) },
        { label: t('presets.delete'), destructive: true, onPress: remove },
    ];

    return (
        <>
            <IconButton
                icon="dots-vertical"
                label={t('editor.menu')}
                onPress={() => showMenu(entries, name)}
            />
            {isRenaming && <RenameDialog preset={preset} onClose={() => setRenaming(false)} />}
        </>
    );
}
