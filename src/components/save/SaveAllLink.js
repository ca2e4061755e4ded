import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useIsBatch from '../../state/batch/useIsBatch.js';
import Button from '../Button.js';

/** On a phone the Editor has Save all only in a menu, so the Save screen offers it too. */
export default function SaveAllLink() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useIsBatch()) return null;
    return (
        <Button
            kind="link"
            icon="image-multiple-outline"
            label={t('batch.title')}
            onPress={() => navigation.replace('Batch')}
        />
    );
}
