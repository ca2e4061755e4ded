import { useTranslation } from 'react-i18next';
import { useEdit } from '../../state/QueueContext.js';
import describeError from '../../utilities/describeError.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Fold from '../Fold.js';
import Hint from '../Hint.js';
import Notice from '../Notice.js';
import useSplitting from '../split/useSplitting.js';
import useTiles from '../split/useTiles.js';
import useAnnouncement from '../useAnnouncement.js';
import Setting from './Setting.js';

export default function SplitPanel() {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const { found, error, isFresh, by, tiles } = useTiles();
    const splitSheet = useSplitting();
    const kept = tiles.filter(({ isKept }) => isKept).map(({ rect }) => rect);
    const confirmLabel = t('split.confirm', { count: kept.length });
    useAnnouncement(isFresh && confirmLabel);

    // Also stores `by`, which would otherwise switch mid-drag once the method finds no tiles.
    const changeDistance = (path, pixels) => edit({ 'split.by': by, [path]: pixels }, path);

    return (
        <>
            {error && <Notice tone="warning" text={describeError(error, t)} />}
            <Button
                kind="primary"
                icon="view-grid-outline"
                label={confirmLabel}
                disabled={!isFresh || kept.length === 0}
                onPress={() => splitSheet(found, kept)}
            />
            <Card label={t('split.by')}>
                <Setting
                    path="split.by"
                    value={by}
                    label={t('split.by')}
                    labelOf={(way) => t(`split.ways.${way}`)}
                />
                {by === 'gaps' ? (
                    <Setting
                        path="split.leastGap"
                        label={t('split.leastGap')}
                        unit="px"
                        onChange={(pixels) => changeDistance('split.leastGap', pixels)}
                    />
                ) : (
                    <Setting
                        path="split.joinDistance"
                        label={t('split.joinDistance')}
                        unit="px"
                        onChange={(pixels) => changeDistance('split.joinDistance', pixels)}
                    />
                )}
                <Hint>{t('split.joinHint')}</Hint>
            </Card>
            {tiles.length > 0 && <Hint>{t('split.hint')}</Hint>}
            {found && tiles.length === 0 && <Notice text={t(`split.none.${by}`)} />}
            <Fold>
                <Setting path="bg.tolerance" label={t('background.tolerance')} />
            </Fold>
        </>
    );
}
