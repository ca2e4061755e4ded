import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isFlagged } from '../../state/batch/batchEntries.js';
import { layout } from '../../styles/theme.js';
import Label from '../Label.js';

/** The state of the review above the grid. `children` end the row. */
export default function ReviewBar({ entries, isLocked, children }) {
    const { t } = useTranslation();
    const total = entries.length;
    const done = entries.filter(({ isChecked }) => isChecked).length;
    const count = entries.filter(isFlagged).length;
    const reviewText = done < total ? t('batch.checking', { done, total }) : t('batch.checked');
    return (
        <ScrollView
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={[layout.wrap, styles.bar]}
        >
            <View style={styles.text}>
                <Label kind="heading">
                    {count > 0 ? t('batch.doubtful', { count }) : t('batch.results')}
                </Label>
                <Label kind="small" color="quiet">
                    {isLocked ? t('batch.keepOpen') : reviewText}
                </Label>
            </View>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Large text must leave room for the grid.
    scroller: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
    bar: { alignContent: 'center', minHeight: 64, paddingLeft: 16, paddingRight: 8, paddingTop: 8 },
    text: { flexGrow: 1, maxWidth: '100%', flexBasis: 180 },
});
