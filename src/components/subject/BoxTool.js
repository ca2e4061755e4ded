import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mapRect, pixelsTouched, rectOf, translation } from '../../engine/geometry.js';
import { createBox, getBoxBounds, moveVisibleEdges } from '../../engine/subject/boxGeometry.js';
import { seenCrop } from '../../engine/transform/transformGeometry.js';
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
    const bounds = mapRect(translation(-crop.x, -crop.y), getBoxBounds(file, transform, box));
    const visible = pixelsTouched(bounds, overlay.frame);
    const isVisible = visible.width > 0 && visible.height > 0;

    // An edge that the crop hides stays where it is, or part of the subject would become background.
    function changeBox(moved) {
        const rect = isVisible ? moveVisibleEdges(bounds, visible, moved) : moved;
        const uncropped = mapRect(translation(crop.x, crop.y), rect);
        edit({ 'bg.box': createBox(file, transform, uncropped) });
    }

    return (
        <RectEditor
            {...overlay}
            label={t('subject.modes.box')}
            rect={isVisible ? visible : rectOf(overlay.frame)}
            onChange={changeBox}
        />
    );
}
