import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useQueueStore } from '../../state/QueueContext.js';
import useQueueActions from '../../state/useQueueActions.js';
import { opening, useWorkbenchStore } from '../../state/WorkbenchContext.js';
import { PANELS } from '../panels/index.js';
import useMenu from '../useMenu.js';

/**
 * Android's back button steps out of the queue (where `hideQueue` is given), then out of a tool,
 * then out of the Editor: with Undo for one picture, and after asking for several.
 */
export default function useBackButton(hideQueue) {
    const { t } = useTranslation();
    const queue = useQueueStore();
    const workbench = useWorkbenchStore();
    const { removeCurrent } = useQueueActions();
    const showMenu = useMenu();
    const listens = useIsFocused() && Platform.OS === 'android';

    const stepBack = useEffectEvent(() => {
        const { panel, tool } = workbench.getState();
        const atRest = opening(PANELS.find(({ id }) => id === panel));
        const closeAll = {
            label: t('queue.closeAll'),
            destructive: true,
            onPress: () => queue.dispatch({ type: 'clear' }),
        };
        if (hideQueue) hideQueue();
        else if (tool && tool !== atRest.tool) workbench.dispatch(atRest);
        else if (queue.getState().items.length > 1) showMenu([closeAll]);
        else removeCurrent();
        return true;
    });

    useEffect(() => {
        if (!listens) return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => stepBack());
        return () => subscription.remove();
    }, [listens]);
}
