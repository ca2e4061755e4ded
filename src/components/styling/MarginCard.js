import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import useArtworkSide from '../../state/useArtworkSide.js';
import Card from '../Card.js';
import Setting from '../panels/Setting.js';
import SwitchRow from '../SwitchRow.js';

const SIDES = ['t', 'r', 'b', 'l'];

const uniform = (pixels) =>
    Object.fromEntries(SIDES.map((side) => [`backdrop.margin.${side}`, pixels]));

export default function MarginCard() {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const trackMax = useArtworkSide() / 2;
    const isUneven = usePipeline(
        ({ backdrop }) => new Set(Object.values(backdrop.margin)).size > 1,
    );
    const [wantsSides, setWantsSides] = useState(isUneven);
    const showsSides = wantsSides || isUneven;

    function showSides(isWanted) {
        setWantsSides(isWanted);
        if (!isWanted) edit(({ backdrop }) => uniform(Math.max(...Object.values(backdrop.margin))));
    }

    return (
        <Card title={t('backdrop.margin')}>
            <SwitchRow label={t('backdrop.perSide')} value={showsSides} onChange={showSides} />
            {showsSides ? (
                SIDES.map((side) => (
                    <Setting
                        key={side}
                        path={`backdrop.margin.${side}`}
                        label={t(`backdrop.sides.${side}`)}
                        unit="px"
                        trackMax={trackMax}
                    />
                ))
            ) : (
                <Setting
                    path="backdrop.margin.t"
                    label={t('backdrop.allSides')}
                    unit="px"
                    trackMax={trackMax}
                    onChange={(pixels) => edit(uniform(pixels), 'margin')}
                />
            )}
        </Card>
    );
}
