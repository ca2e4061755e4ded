import { useTranslation } from 'react-i18next';
import { MAX_SIDE } from '../../engine/settings.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { linkedSides, rangeOfSide, sideChanges } from '../../state/sizeFields.js';
import NumberField from '../NumberField.js';

/** The width and height of a stage: pixels that may keep a `shape`, or `percentOf` a size. */
export default function SizeFields({ stage, names, shape, percentOf }) {
    const { t } = useTranslation();
    const { edit, endGesture } = useEdit();
    const { w: width, h: height } = usePipeline(stage);
    const sides = { width, height };
    const change = (side, value) =>
        edit(
            sideChanges(
                stage,
                shape ? linkedSides(side, value, shape) : { ...sides, [side]: value },
            ),
            `${stage} ${side}`,
        );

    return Object.entries(sides).map(([side, value]) => (
        <NumberField
            key={`${side} ${Boolean(percentOf)}`}
            label={t(`resize.${side}`)}
            name={names?.[side]}
            value={value}
            unit={percentOf ? 'percent' : 'px'}
            {...rangeOfSide(side, { shape, percentOf })}
            message={t('resize.outOfRange', { limit: MAX_SIDE })}
            onChange={(typed) => change(side, typed)}
            onCommit={endGesture}
        />
    ));
}
