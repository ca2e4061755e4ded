import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportError } from '../../state/NoticeContext.js';
import { useCurrentItem, useEdit, usePipeline } from '../../state/QueueContext.js';
import useItemJobs from '../../state/useItemJobs.js';
import { useChangeWorkbench } from '../../state/WorkbenchContext.js';
import Loupe from '../editor/Loupe.js';
import ToolSurface from '../editor/ToolSurface.js';
import ToolCursor, { restingPoint } from './ToolCursor.js';

const RING = 14;

export default function EyedropperTool(overlay) {
    const { t } = useTranslation();
    const id = useCurrentItem((item) => item.id);
    const mode = usePipeline('bg.mode');
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    const runJob = useItemJobs();
    const report = useReportError();
    const [point, setPoint] = useState(null);

    useEffect(() => {
        if (mode !== 'auto') changeWorkbench({ tool: null });
    }, [mode, changeWorkbench]);

    function choose(color) {
        if (!color) return;
        edit({ 'bg.detectedColor': color });
        changeWorkbench({ tool: null });
    }

    const pick = (at) => runJob('colorAt', id, { point: at }).then(choose, report);

    return (
        <>
            <ToolSurface
                toViewer={overlay.toViewer}
                zoom={overlay.zoom}
                onHover={setPoint}
                onStart={setPoint}
                onMove={setPoint}
                onEnd={pick}
            />
            <ToolCursor
                {...overlay}
                label={t('background.eyedropper')}
                point={point ?? restingPoint(overlay)}
                diameter={RING}
                onMove={setPoint}
                onPress={pick}
            />
            {point && <Loupe {...overlay} point={point} />}
        </>
    );
}
