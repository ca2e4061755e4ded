import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme.js';
import Label from '../Label.js';
import AddButton from './AddButton.js';
import QueueList from './QueueList.js';
import SavedCount from './SavedCount.js';

export default function QueuePane({ style, onSelected }) {
    const { t } = useTranslation();
    return (
        <View role="region" aria-label={t('queue.title')} style={style}>
            <View style={[layout.wrap, styles.head]}>
                <Label kind="heading">{t('queue.title')}</Label>
                <SavedCount />
            </View>
            <QueueList onSelected={onSelected} />
            <View style={[layout.row, styles.foot]}>
                <AddButton />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    head: {
        justifyContent: 'space-between',
        paddingHorizontal: 16,
        paddingTop: 16,
        paddingBottom: 8,
    },
    foot: { justifyContent: 'flex-end', padding: 12 },
});
