import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mapRect } from '../../engine/geometry.js';
import useCrop from '../../state/useCrop.js';
import { hasKeyboard } from '../../utilities/pointerAndKeys';
import Loupe from './Loupe.js';
import RectEditor from './RectEditor.js';
import ThirdsGrid from './ThirdsGrid.js';

export default function CropTool(overlay) {
    const { t } = useTranslation();
    const { rect, ratio, drag, endDrag } = useCrop();
    const [point, setPoint] = useState(null);
    return (
        <>
            <ThirdsGrid rect={mapRect(overlay.toViewer, rect)} viewer={overlay.viewer} />
            <RectEditor
                {...overlay}
                label={t('transform.crop')}
                rect={rect}
                ratio={ratio}
                onChange={drag}
                onCommit={endDrag}
                onPoint={setPoint}
            />
            {hasKeyboard && point && <Loupe {...overlay} point={point} />}
        </>
    );
}
