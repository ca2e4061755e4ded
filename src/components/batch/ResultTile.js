import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFlagged } from '../../state/batch/batchEntries.js';
import { toFontSize } from '../../styles/fontScale';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import describeError from '../../utilities/describeError.js';
import { getRovingTabIndex } from '../../utilities/pointerAndKeys';
import FileName from '../FileName.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import PictureBox from '../PictureBox.js';
import Touchable from '../Touchable.js';

const PADDING = 6;
const FRAME = 2;
const MAX_UNSHORTENED_LENGTH = 18;

/** Every tile is as high as one with four lines of text, so a flag that comes moves nothing. */
export const tileHeight = (width, fontScale) => width + Math.ceil(74 * fontScale);

function describeStatus({ item, doubt, error, isChecked }, t) {
    const savedLines = item.status === 'saved' ? [t('queue.status.saved')] : [];
    if (error) return { icon: 'alert-circle', lines: [t('queue.status.failed')] };
    if (doubt) return { icon: 'alert', lines: [t(`doubts.${doubt}`), ...savedLines] };
    if (item.status === 'saved') return { icon: 'check-circle', lines: savedLines };
    if (isChecked) return { icon: 'clock-outline', lines: [t('queue.status.ready')] };
    return { icon: 'timer-sand', lines: [t('queue.status.pending')] };
}

export default memo(function ResultTile(props) {
    const { item, uri, doubt, error, width, height, isTabStop, onOpen } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { icon, lines } = describeStatus(props, t);
    const status = lines.join('\n');
    // Too long for the tile. Pressing the tile shows it in full.
    const cause = error && describeError(error, t);
    const color = isFlagged(props) ? 'warning' : 'quiet';

    return (
        <Touchable
            aria-label={[item.name, status, cause].filter(Boolean).join(' ')}
            tooltip={cause || (item.name.length > MAX_UNSHORTENED_LENGTH && item.name)}
            tabIndex={getRovingTabIndex(isTabStop)}
            onPress={() => onOpen(item.id, doubt)}
            style={[styles.tile, { width, height }]}
        >
            <View style={[styles.frame, isFlagged(props) && styles.flagged]}>
                <PictureBox source={uri} side={width - 2 * (PADDING + FRAME)}>
                    {error && !uri && <Icon name="image-broken-variant" size={32} color="quiet" />}
                </PictureBox>
            </View>
            <FileName name={item.name} style={styles.name} />
            <View style={styles.status}>
                <Icon name={icon} size={16} color={color} />
                <Label kind="small" color={color} style={layout.fill}>
                    {status}
                </Label>
            </View>
        </Touchable>
    );
});

const useStyles = themedStyles((theme) => ({
    tile: { gap: 2, padding: PADDING, borderRadius: RADIUS.picture, outlineOffset: -2 },
    frame: { borderWidth: FRAME, borderColor: theme.line, borderRadius: RADIUS.picture + FRAME },
    flagged: { borderColor: theme.warning },
    name: { fontSize: toFontSize(13.5) },
    status: { flexDirection: 'row', gap: 4 },
}));
