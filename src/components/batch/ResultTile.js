import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import FileName from '../FileName.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import PictureBox from '../PictureBox.js';
import Touchable from '../Touchable.js';

const PADDING = 6;
const FRAME = 2;

/** Every tile is as high as one with three lines of words, so a flag that comes moves nothing. */
export const tileHeight = (width, fontScale) => width + Math.ceil(58 * fontScale);

function statusOf({ item, doubt, error, isChecked }) {
    if (error) return { icon: 'alert-circle', words: 'queue.status.failed', color: 'warning' };
    if (doubt) return { icon: 'alert', words: `doubts.${doubt}`, color: 'warning' };
    if (item.status === 'saved') return { icon: 'check-circle', words: 'queue.status.saved' };
    if (isChecked) return { icon: 'clock-outline', words: 'queue.status.ready' };
    return { icon: 'timer-sand', words: 'queue.status.pending' };
}

export default memo(function ResultTile(props) {
    const { item, uri, doubt, error, width, height, onShow, onOpen } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { icon, words, color = 'quiet' } = statusOf(props);
    const isSavedInDoubt = doubt && item.status === 'saved';
    const status = isSavedInDoubt ? `${t(words)}\n${t('queue.status.saved')}` : t(words);

    useEffect(() => onShow(item.id), [onShow, item.id]);

    return (
        <Touchable
            aria-label={`${item.name} ${status}`}
            onPress={() => onOpen(item.id)}
            style={[styles.tile, { width, height }]}
        >
            <View style={[styles.frame, (doubt || error) && styles.flagged]}>
                <PictureBox source={uri} side={width - 2 * (PADDING + FRAME)}>
                    {error && !uri && <Icon name="image-broken-variant" size={32} color="quiet" />}
                </PictureBox>
            </View>
            <FileName name={item.name} />
            <View style={styles.status}>
                <Icon name={icon} size={16} color={color} />
                <Label kind="small" color={color} numberOfLines={2} style={layout.fill}>
                    {status}
                </Label>
            </View>
        </Touchable>
    );
});

const useStyles = themedStyles((theme) => ({
    tile: { gap: 2, padding: PADDING, borderRadius: RADIUS.picture },
    frame: { borderWidth: FRAME, borderColor: theme.line, borderRadius: RADIUS.picture + FRAME },
    flagged: { borderColor: theme.warning },
    status: { flexDirection: 'row', gap: 4 },
}));
