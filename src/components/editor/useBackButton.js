import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQueueStore } from '../../state/QueueContext.js';
import useQueueActions from '../../state/useQueueActions.js';
import { opening, useWorkbenchStore } from '../../state/WorkbenchContext.js';
import { PANELS } from '../panels/index.js';
import useBackHandler from '../useBackHandler.js';
import useMenu from '../useMenu.js';

/**
 * Handles Back in the Editor. It closes the queue pane (if `hideQueue` is given), else the active
 * tool, else the Editor: with Undo, and for several items only after confirmation.
 */
export default function useBackButton(hideQueue) {
    const { t } = useTranslation();
    // Opened from a batch, the Editor is an ordinary screen, and Back returns to the batch.
    const isRootScreen = useRoute().name === 'Editor';
    const queue = useQueueStore();
    const workbench = useWorkbenchStore();
    const { removeAll, removeCurrent } = useQueueActions();
    const showMenu = useMenu();

    useBackHandler(() => {
        const { panel, tool } = workbench.getState();
        const panelDefaults = opening(PANELS.find(({ id }) => id === panel));
        const closeAll = {
            label: t('queue.closeAll'),
            destructive: true,
            onPress: removeAll,
        };
        if (hideQueue) hideQueue();
        else if (tool && tool !== panelDefaults.tool) workbench.dispatch(panelDefaults);
        else if (queue.getState().items.length > 1) showMenu([closeAll]);
        else removeCurrent();
    }, isRootScreen);
}
