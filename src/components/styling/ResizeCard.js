import { useTranslation } from 'react-i18next';
import { sizeAfterResize } from '../../engine/layout/sizes.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import useEnteringSize from '../../state/useEnteringSize.js';
import { getResizeChanges } from '../../state/sizeFields.js';
import Hint from '../Hint.js';
import Setting from '../panels/Setting.js';
import EnlargementHint from './EnlargementHint.js';
import FoldedSwitch from './FoldedSwitch.js';
import SizeFields from './SizeFields.js';
import SwitchCard from './SwitchCard.js';

export default function ResizeCard({ isReplaced }) {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const resize = usePipeline('resize');
    const { size, isEstimate } = useEnteringSize('resize');
    const result = sizeAfterResize(size, resize);

    return (
        <SwitchCard
            path="resize.on"
            label={t('resize.resize')}
            onChange={(on) => edit(getResizeChanges(resize, on, size))}
            isReplaced={isReplaced}
            disabled={isEstimate && !resize.on}
        >
            <SizeFields stage="resize" shape={resize.lock ? size : null} />
            <Setting path="resize.lock" label={t('resize.lock')} />
            {(result.width !== resize.w || result.height !== resize.h) && (
                <Hint>{t('resize.fitsInside', result)}</Hint>
            )}
            {!resize.hardEdges && <EnlargementHint />}
            <FoldedSwitch path="resize.hardEdges" label={t('resize.hardEdges')} />
        </SwitchCard>
    );
}
