import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFlagged } from '../../state/batch/batchEntries.js';
import { useReview } from '../../state/ReviewsContext.js';
import { toFontSize } from '../../styles/fontScale';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import { getRovingTabIndex } from '../../utilities/pointerAndKeys';
import FileName from '../FileName.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import PictureBox from '../PictureBox.js';
import Touchable from '../Touchable.js';

const STATUS_ICONS = {
    pending: 'timer-sand',
    downloading: 'cloud-download-outline',
    ready: 'clock-outline',
    editing: 'pencil',
    doubtful: 'alert',
    failed: 'alert-circle',
    split: 'view-grid-outline',
    saved: 'check-circle',
};

function getRowStatus({ status }, isCurrent, review) {
    if (status !== 'ready') return status;
    if (isCurrent) return 'editing';
    return review && isFlagged(review) ? 'doubtful' : status;
}

export default memo(function QueueRow({ item, isCurrent, inFilmstrip, length, onSelect }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const side = inFilmstrip ? 48 : 58;
    const review = useReview(item.id);
    const status = getRowStatus(item, isCurrent, review);
    const statusText = t(`queue.status.${status}`);
    const color = ['doubtful', 'failed'].includes(status) ? 'warning' : 'quiet';
    return (
        <Touchable
            aria-label={`${item.name} ${statusText}`}
            aria-current={isCurrent}
            tabIndex={getRovingTabIndex(isCurrent)}
            onPress={() => onSelect(item.id)}
            style={[
                layout.row,
                styles.row,
                inFilmstrip ? { width: length } : { height: length },
                isCurrent && styles.current,
            ]}
        >
            <PictureBox source={review?.uri} side={side} error={item.error ?? review?.error} />
            <View style={layout.fill}>
                <FileName name={item.name} style={styles.name} />
                <View style={styles.status}>
                    <Icon name={STATUS_ICONS[status]} size={14} color={color} />
                    <Label kind="small" color={color} style={layout.fill}>
                        {statusText}
                    </Label>
                </View>
            </View>
        </Touchable>
    );
});

const useStyles = themedStyles((theme) => ({
    row: {
        gap: 10,
        padding: 6,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.card,
    },
    current: { borderColor: theme.accent },
    name: { fontSize: toFontSize(13.5) },
    status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
