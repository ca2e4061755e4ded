import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsLook } from '../../state/batch/batchEntries.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Label from '../Label.js';

/** Always two lines, so that what the review finds never pushes the grid down. */
export default function ReviewBar({ entries, onShowFirst }) {
    const { t } = useTranslation();
    const total = entries.length;
    const done = entries.filter(({ isChecked }) => isChecked).length;
    const count = entries.filter(needsLook).length;
    return (
        <View style={[layout.row, styles.bar]}>
            <View style={layout.fill}>
                <Label kind="heading" numberOfLines={1}>
                    {count > 0 ? t('batch.doubtful', { count }) : t('batch.results')}
                </Label>
                <Label kind="small" color="quiet" numberOfLines={1}>
                    {done < total ? t('batch.checking', { done, total }) : t('batch.checked')}
                </Label>
            </View>
            {onShowFirst && (
                <Button kind="link" label={t('batch.showFirst')} onPress={onShowFirst} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: 64, paddingHorizontal: 16, paddingTop: 8 },
});
