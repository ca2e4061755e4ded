import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useImport from '../../state/useImport.js';
import { BRAND, LIFT } from '../../styles/theme.js';
import IconButton from '../IconButton.js';
import useMenu from '../useMenu.js';

export default function AddButton() {
    const { t } = useTranslation();
    const { fromPhotos, fromFiles } = useImport();
    const showMenu = useMenu();
    const sources = [
        { icon: 'image-multiple-outline', label: t('start.photos'), onPress: fromPhotos },
        { icon: 'folder-outline', label: t('start.files'), onPress: fromFiles },
    ];
    return (
        <IconButton
            icon="plus"
            size={28}
            color={BRAND.white}
            label={t('queue.add')}
            onPress={() => showMenu(sources, t('queue.add'))}
            style={styles.round}
        />
    );
}

const styles = StyleSheet.create({
    round: {
        width: 52,
        height: 52,
        borderRadius: 26,
        backgroundColor: BRAND.raspberry,
        boxShadow: LIFT,
    },
});
