import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePipeline } from '../../state/QueueContext.js';
import { useKeptPictureUri, usePictureChoices } from '../../state/useKeptPicture.js';
import { layout, useTheme } from '../../styles/theme.js';
import Button from '../Button.js';
import PictureBox from '../PictureBox.js';
import useMenu from '../useMenu.js';

const SIDE = 56;

/** The control for the picture setting at `path`, whose value is the id of the app's own copy. */
export default function PictureField({ path }) {
    const { t } = useTranslation();
    const showMenu = useMenu();
    const theme = useTheme();
    const value = usePipeline(path);
    const uri = useKeptPictureUri(value, SIDE);
    const { isCopying, fromFiles, fromPhotos } = usePictureChoices(path);
    const askWhere = () =>
        showMenu([
            { label: t('start.photos'), onPress: fromPhotos },
            { label: t('start.files'), onPress: fromFiles },
        ]);

    return (
        <View style={[layout.row, styles.field]}>
            {value && <PictureBox source={uri} side={SIDE} />}
            <Button
                icon="image-plus-outline"
                label={t(value ? 'fields.changeImage' : 'fields.pickImage')}
                onPress={fromPhotos ? askWhere : fromFiles}
                style={layout.fill}
            />
            {isCopying && (
                <ActivityIndicator aria-label={t('fields.openingImage')} color={theme.accent} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { paddingVertical: 4 },
});
