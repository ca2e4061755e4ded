import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotify } from '../../state/NoticeContext.js';
import useCaptureLook from '../../state/presets/useCaptureLook.js';
import usePresetFiles from '../../state/presets/usePresetFiles.js';
import { usePresets } from '../../state/PresetsContext.js';
import { useCurrentItem } from '../../state/QueueContext.js';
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
    const hasOpenItem = useCurrentItem(Boolean);
    const captureLook = useCaptureLook();
    const { id, name, stages, pipeline } = preset;
    const createUndo = (action) => ({ label: t('common.undo'), onPress: () => change(action) });

    function updatePreset() {
        change({ type: 'update', id, look: captureLook(stages) });
        const undo = createUndo({ type: 'update', id, look: { stages, pipeline } });
        notify({ text: t('presets.updated', { name }), action: undo });
    }

    function deletePreset() {
        change({ type: 'remove', id });
        notify({
            text: t('presets.deleted', { name }),
            action: createUndo({ type: 'add', preset }),
        });
    }

    const entries = [
        { label: t('presets.rename'), onPress: () => setRenaming(true) },
        hasOpenItem && { label: t('presets.update'), onPress: updatePreset },
        { label: t('presets.export'), onPress: () => exportFile([preset]) },
        { label: t('presets.delete'), destructive: true, onPress: deletePreset },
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
