import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { captureFocus, moveFocus } from '../../utilities/focus';
import { useShortcuts } from '../../utilities/pointerAndKeys';
import { PANELS } from '../panels/index.js';

const getDefaultTool = ({ panel }) => PANELS.find(({ id }) => id === panel).tool ?? null;

/**
 * Returns a ref for the preview, which takes focus when a control opens a tool: the arrow keys then
 * reach the tool, and its handles are next in focus order. Escape closes the tool and returns focus.
 */
export default function useToolFocus() {
    const previewRef = useRef(null);
    const restoreFocusRef = useRef(null);
    const changeWorkbench = useChangeWorkbench();
    const isFocusRequested = useWorkbench((state) => state.isPreviewFocusRequested);
    const isToolOpen = useWorkbench((state) => state.tool !== getDefaultTool(state));

    useEffect(() => {
        if (!isFocusRequested) return;
        restoreFocusRef.current = captureFocus();
        moveFocus(previewRef.current);
        changeWorkbench({ isPreviewFocusRequested: false });
    }, [isFocusRequested, changeWorkbench]);

    function closeTool() {
        changeWorkbench((state) => ({ tool: getDefaultTool(state) }));
        restoreFocusRef.current?.();
    }
    useShortcuts({ Escape: closeTool }, useIsFocused() && isToolOpen);

    return previewRef;
}
