import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme.js';
import ApplyToAllButton from '../presets/ApplyToAllButton.js';
import AddButton from './AddButton.js';
import QueueHeading from './QueueHeading.js';
import QueueList from './QueueList.js';

export default function QueuePane({ style, onSelected }) {
    const { t } = useTranslation();
    return (
        <View role="region" aria-label={t('queue.title')} style={style}>
            <QueueHeading hasReviewButton style={styles.heading} />
            <QueueList onSelected={onSelected} />
            <View style={[layout.row, styles.foot]}>
                <ApplyToAllButton style={layout.fill} />
                <AddButton />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: 54, paddingLeft: 14, paddingRight: 4, paddingTop: 8 },
    foot: { justifyContent: 'flex-end', padding: 12 },
});
