import { useTranslation } from 'react-i18next';
import { useEdit } from '../../state/QueueContext.js';
import describeError from '../../utilities/describeError.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Hint from '../Hint.js';
import Notice from '../Notice.js';
import useSplitting from '../split/useSplitting.js';
import useTiles from '../split/useTiles.js';
import Setting from './Setting.js';

export default function SplitPanel() {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const { found, error, isFresh, by, tiles } = useTiles();
    const split = useSplitting();
    const kept = tiles.filter(({ isKept }) => isKept).map(({ rect }) => rect);

    // Pins the way, which would turn to shapes under the finger once no gap is wide enough.
    const changeLeastGap = (pixels) =>
        edit({ 'split.by': 'gaps', 'split.leastGap': pixels }, 'leastGap');

    return (
        <>
            {error && <Notice tone="warning" text={describeError(error, t)} />}
            <Button
                kind="primary"
                icon="view-grid-outline"
                label={t('split.confirm', { count: kept.length })}
                disabled={!isFresh || kept.length === 0}
                onPress={() => split(found, kept)}
            />
            <Card label={t('split.by')}>
                <Setting
                    path="split.by"
                    value={by}
                    label={t('split.by')}
                    labelOf={(way) => t(`split.ways.${way}`)}
                />
                {by === 'gaps' && (
                    <Setting
                        path="split.leastGap"
                        label={t('split.leastGap')}
                        unit="px"
                        onChange={changeLeastGap}
                    />
                )}
            </Card>
            {tiles.length > 0 && <Hint>{t('split.hint')}</Hint>}
            {found && tiles.length === 0 && <Notice text={t(`split.none.${by}`)} />}
        </>
    );
}
