import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsBatch from '../../state/batch/useIsBatch.js';
import useQueueActions from '../../state/useQueueActions.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import SavedCount from './SavedCount.js';

/** The queue's title and count, and the commands that act on all of its items. */
export default function QueueHeading({ hasReviewButton, style }) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { removeAll } = useQueueActions();
    const isBatch = useIsBatch();
    return (
        <View style={[styles.heading, style]}>
            <View style={styles.title}>
                <Label kind="heading">{t('queue.title')}</Label>
                <SavedCount />
            </View>
            {isBatch && (
                <IconButton
                    icon="close-box-multiple-outline"
                    size={20}
                    label={t('queue.closeAll')}
                    onPress={removeAll}
                />
            )}
            {isBatch && hasReviewButton && (
                <IconButton
                    icon="view-grid-outline"
                    label={t('batch.review')}
                    onPress={() => navigate('Batch', undefined, { pop: true })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center' },
    // With `flexGrow`, Yoga would stretch the heading over the whole filmstrip.
    title: { flexShrink: 1, marginRight: 'auto' },
});
