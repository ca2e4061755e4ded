import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsBatch from '../../state/batch/useIsBatch.js';
import { layout } from '../../styles/theme.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import ApplyToAllButton from '../presets/ApplyToAllButton.js';
import AddButton from './AddButton.js';
import QueueList from './QueueList.js';
import SavedCount from './SavedCount.js';

export default function QueuePane({ style, onSelected }) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const isBatch = useIsBatch();
    return (
        <View role="region" aria-label={t('queue.title')} style={style}>
            <View style={[layout.wrap, styles.head]}>
                <Label kind="heading" style={layout.grow}>
                    {t('queue.title')}
                </Label>
                <SavedCount />
                {isBatch && (
                    <IconButton
                        icon="view-grid-outline"
                        label={t('batch.review')}
                        onPress={() => navigate('Batch', undefined, { pop: true })}
                        style={styles.review}
                    />
                )}
            </View>
            <QueueList onSelected={onSelected} />
            <View style={[layout.row, styles.foot]}>
                <ApplyToAllButton style={layout.fill} />
                <AddButton />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    head: { alignContent: 'center', minHeight: 52, paddingHorizontal: 16, paddingTop: 6 },
    review: { marginLeft: -6, marginRight: -10 },
    foot: { justifyContent: 'flex-end', padding: 12 },
});
