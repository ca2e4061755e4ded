import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReportError } from '../../state/NoticeContext.js';
import { useCurrentItem, useEdit, usePipeline } from '../../state/QueueContext.js';
import useItemJobs from '../../state/useItemJobs.js';
import { useChangeWorkbench } from '../../state/WorkbenchContext.js';
import Loupe from '../editor/Loupe.js';
import ToolSurface from '../editor/ToolSurface.js';
import ToolCursor from './ToolCursor.js';

const CURSOR_DIAMETER = 14;

export default function EyedropperTool(overlay) {
    const { t } = useTranslation();
    const id = useCurrentItem((item) => item.id);
    const mode = usePipeline('bg.mode');
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    const runJob = useItemJobs();
    const report = useReportError();
    const pointer = useSharedValue(null);

    useEffect(() => {
        if (mode !== 'auto') changeWorkbench({ tool: null });
    }, [mode, changeWorkbench]);

    function setColor(color) {
        if (!color) return;
        edit({ 'bg.detectedColor': color });
        changeWorkbench({ tool: null });
    }

    const pickColor = (point) => runJob('colorAt', id, { point }).then(setColor, report);

    function movePointer(point) {
        'worklet';
        pointer.set(point ?? null);
    }

    function releasePointer(point) {
        'worklet';
        scheduleOnRN(pickColor, point);
    }

    return (
        <>
            <ToolSurface
                toViewer={overlay.toViewer}
                zoom={overlay.zoom}
                onHover={movePointer}
                onStart={movePointer}
                onMove={movePointer}
                onEnd={releasePointer}
                onCancel={movePointer}
            />
            <ToolCursor
                {...overlay}
                label={t('background.eyedropper')}
                pointer={pointer}
                diameter={CURSOR_DIAMETER}
                onPress={pickColor}
            />
            <Loupe {...overlay} point={pointer} />
        </>
    );
}
