import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useQueue, useQueueStore } from '../../state/QueueContext.js';
import { isDownloading } from '../../state/useDownloads.js';
import { layout, RADIUS, themedStyles, useTheme } from '../../styles/theme.js';
import Button from '../Button.js';
import Dialog from '../Dialog.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import ProgressBar from '../ProgressBar.js';

/** `onPutAway` is given where there is a picture to work on meanwhile. */
export default function DownloadSheet({ item, onPutAway }) {
    const { t } = useTranslation();
    const theme = useTheme();
    const styles = useStyles();
    const { dispatch, getState } = useQueueStore();
    const waiting = useQueue(({ items }) => items.filter(isDownloading).length - 1);
    const drop = ({ id }) => dispatch({ type: 'remove', id });
    const title = t('queue.status.downloading');

    return (
        <Dialog
            title={title}
            closeLabel={t('common.cancel')}
            onClose={() => drop(item)}
            confirm={onPutAway && { label: t('download.keepWorking'), onPress: onPutAway }}
        >
            <View style={[layout.stack, styles.download]}>
                <View style={layout.row}>
                    <Icon name="cloud-download-outline" color="accent" />
                    <Label kind="strong" numberOfLines={2} style={layout.fill}>
                        {item.name}
                    </Label>
                    {item.progress === null ? (
                        <ActivityIndicator aria-label={title} color={theme.accent} />
                    ) : (
                        <Label>
                            {t('units.percent', { value: Math.round(item.progress * 100) })}
                        </Label>
                    )}
                </View>
                {item.progress === null ? (
                    <Label kind="small" color="quiet">
                        {t('download.noPercentage')}
                    </Label>
                ) : (
                    <ProgressBar label={title} fraction={item.progress} />
                )}
            </View>
            {waiting > 0 && (
                <View style={layout.wrap}>
                    <Label color="quiet" style={layout.grow}>
                        {t('download.waiting', { count: waiting })}
                    </Label>
                    <Button
                        kind="link"
                        label={t('download.cancelAll')}
                        onPress={() => getState().items.filter(isDownloading).forEach(drop)}
                    />
                </View>
            )}
        </Dialog>
    );
}

const useStyles = themedStyles((theme) => ({
    download: { padding: 14, borderRadius: RADIUS.card, backgroundColor: theme.well },
}));
