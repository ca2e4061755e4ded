import { useTranslation } from 'react-i18next';
import useCrop from '../../state/useCrop.js';
import useFormFactor from '../../styles/useFormFactor.js';
import { hasKeyboard } from '../../utilities/pointerAndKeys';
import RectEditor from './RectEditor.js';

export default function CropTool(overlay) {
    const { t } = useTranslation();
    const { rect, ratio, setRect } = useCrop();
    const hasRoomForLoupe = ['tablet', 'desktop'].includes(useFormFactor());
    return (
        <RectEditor
            {...overlay}
            label={t('transform.crop')}
            rect={rect}
            ratio={ratio}
            showsGrid
            showsLoupe={hasKeyboard && hasRoomForLoupe}
            onChange={setRect}
        />
    );
}
