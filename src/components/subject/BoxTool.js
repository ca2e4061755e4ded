import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mapRect, pixelsTouched, rectOf, translation } from '../../engine/geometry.js';
import { seenCrop, storedCrop } from '../../engine/transform/transformGeometry.js';
import { useReportError } from '../../state/NoticeContext.js';
import { useCurrentItem, useEdit } from '../../state/QueueContext.js';
import useItemJobs from '../../state/useItemJobs.js';
import { useChangeWorkbench } from '../../state/WorkbenchContext.js';
import RectEditor from '../editor/RectEditor.js';

/** The box around the subject: the proposed one, until the user moves it. */
export default function BoxTool(overlay) {
    const { t } = useTranslation();
    const { id, file, pipeline } = useCurrentItem();
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    const runJob = useItemJobs();
    const report = useReportError();
    const [proposed, setProposed] = useState(null);
    const { transform, bg } = pipeline;

    useEffect(() => {
        if (bg.mode === 'box') runJob('proposeBox', id).then(setProposed, report);
        else changeWorkbench({ tool: null });
    }, [runJob, report, changeWorkbench, id, bg.mode]);

    const box = bg.box ?? proposed;
    if (!box) return null;

    const crop = seenCrop(file, transform);
    const seen = seenCrop(file, { ...transform, crop: box });
    const rect = pixelsTouched(mapRect(translation(-crop.x, -crop.y), seen), overlay.frame);
    function move(moved) {
        const uncropped = mapRect(translation(crop.x, crop.y), moved);
        edit({ 'bg.box': storedCrop(file, transform, uncropped) });
    }

    return (
        <RectEditor
            {...overlay}
            label={t('subject.modes.box')}
            rect={rect.width && rect.height ? rect : rectOf(overlay.frame)}
            onChange={move}
        />
    );
}
