import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import FileName from '../FileName.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Thumbnail from '../Thumbnail.js';
import Touchable from '../Touchable.js';

const STATUS_ICONS = {
    pending: 'timer-sand',
    downloading: 'cloud-download-outline',
    ready: 'clock-outline',
    editing: 'pencil',
    failed: 'alert',
    split: 'view-grid-outline',
    saved: 'check-circle',
};

export default memo(function QueueRow({ item, isCurrent, inFilmstrip, onSelect }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const status = isCurrent && item.status === 'ready' ? 'editing' : item.status;
    const statusText = t(`queue.status.${status}`);
    const color = status === 'failed' ? 'warning' : 'quiet';
    return (
        <Touchable
            aria-label={`${item.name} ${statusText}`}
            aria-current={isCurrent}
            onPress={() => onSelect(item.id)}
            style={[
                layout.row,
                styles.row,
                inFilmstrip && styles.frame,
                isCurrent && styles.current,
            ]}
        >
            <Thumbnail item={item} side={inFilmstrip ? 48 : 58} />
            <View style={layout.fill}>
                <FileName name={item.name} />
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
    frame: { width: 190 },
    current: { borderColor: theme.accent },
    status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
