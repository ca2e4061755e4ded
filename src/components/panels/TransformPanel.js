import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { flipChanges, turnChanges } from '../../engine/transform/transformGeometry.js';
import { useEdit } from '../../state/QueueContext.js';
import { useFact } from '../../state/WorkbenchContext.js';
import { layout, themedStyles } from '../../styles/theme.js';
import Card from '../Card.js';
import Hint from '../Hint.js';
import IconButton from '../IconButton.js';
import Notice from '../Notice.js';
import CropCard from './CropCard.js';
import Setting from './Setting.js';

const TURNS = [
    { name: 'rotateLeft', icon: 'rotate-left', changes: (now) => turnChanges(now, -1) },
    { name: 'rotateRight', icon: 'rotate-right', changes: (now) => turnChanges(now, 1) },
    { name: 'flipH', icon: 'flip-horizontal', changes: (now) => flipChanges(now, 'flipH') },
    { name: 'flipV', icon: 'flip-vertical', changes: (now) => flipChanges(now, 'flipV') },
];

export default function TransformPanel() {
    const { t } = useTranslation();
    const styles = useStyles();
    const { edit } = useEdit();
    const trimWouldEmpty = useFact('trimWouldEmpty');
    const isTrimmedByAlpha = useFact('isTrimmedByAlpha');
    const setTolerance = (tolerance) => edit({ trim: { auto: true, tolerance } }, 'trim.tolerance');
    return (
        <>
            <Card label={t('transform.trim')}>
                <Setting path="trim.auto" label={t('transform.trim')} leads />
                <Setting
                    path="trim.tolerance"
                    label={t('transform.tolerance')}
                    onChange={setTolerance}
                />
                {isTrimmedByAlpha && <Hint>{t('transform.trimmedByAlpha')}</Hint>}
                {trimWouldEmpty && <Notice text={t('transform.trimWouldEmpty')} />}
            </Card>
            <Card title={t('transform.turn')}>
                <View style={layout.row}>
                    {TURNS.map(({ name, icon, changes }) => (
                        <IconButton
                            key={name}
                            icon={icon}
                            label={t(`transform.${name}`)}
                            onPress={() => edit(({ transform }) => changes(transform))}
                            style={styles.turn}
                        />
                    ))}
                </View>
                <Setting
                    path="transform.angle"
                    label={t('transform.straighten')}
                    unit="degrees"
                    isWide
                />
                <Setting path="transform.keepWhole" label={t('transform.keepWhole')} />
            </Card>
            <CropCard />
        </>
    );
}

const useStyles = themedStyles((theme) => ({
    turn: { flex: 1, backgroundColor: theme.well },
}));
