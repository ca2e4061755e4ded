import { useTranslation } from 'react-i18next';
import { shapeOfRatio } from '../../engine/layout/sizes.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { canvasChanges } from '../../state/sizeFields.js';
import useEnteringSize from '../../state/useEnteringSize.js';
import GridField from '../GridField.js';
import Setting from '../panels/Setting.js';
import SwitchRow from '../SwitchRow.js';
import RatioField from './RatioField.js';
import SizeFields from './SizeFields.js';
import SwitchCard from './SwitchCard.js';

export default function CanvasCard({ isReplaced }) {
    const { t } = useTranslation();
    const { edit, endGesture } = useEdit();
    const { on, mode, ratio } = usePipeline('canvas');
    const { size, isEstimate } = useEnteringSize('canvas');
    const change = (changed, gesture) =>
        edit(({ canvas }) => canvasChanges(canvas, changed, size), gesture);

    return (
        <SwitchCard
            path="canvas.on"
            label={t('resize.canvas')}
            onChange={(isOn) => change({ on: isOn })}
            isReplaced={isReplaced}
            disabled={isEstimate && !on}
        >
            <Setting
                path="canvas.mode"
                label={t('resize.mode')}
                labelOf={(one) => t(`resize.modes.${one}`)}
                onChange={(chosen) => change({ mode: chosen })}
            />
            <SizeFields
                stage="canvas"
                names={{ width: t('resize.canvasWidth'), height: t('resize.canvasHeight') }}
                percentOf={mode === 'rel' ? size : null}
                shape={mode === 'abs' && ratio ? shapeOfRatio(ratio) : null}
            />
            <Setting path="canvas.origin" as={GridField} label={t('resize.origin')} flows={false} />
            <SwitchRow
                label={t('resize.fixedRatio')}
                value={ratio !== null}
                onChange={(isFixed) => change({ ratio: isFixed ? '1:1' : null })}
            />
            {ratio && (
                <RatioField
                    value={ratio}
                    onChange={(chosen) => change({ ratio: chosen }, 'ratio')}
                    onCommit={endGesture}
                />
            )}
        </SwitchCard>
    );
}
