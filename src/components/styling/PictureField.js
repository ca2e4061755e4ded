import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeptPictureUri, usePictureChoices } from '../../state/useKeptPicture.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import PictureBox from '../PictureBox.js';
import useMenu from '../useMenu.js';

const SIDE = 56;

/** A picture that the app keeps its own copy of. The value is that copy's id. */
export default function PictureField({ value, onChange }) {
    const { t } = useTranslation();
    const showMenu = useMenu();
    const uri = useKeptPictureUri(value, SIDE);
    const { fromFiles, fromPhotos } = usePictureChoices(onChange);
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
        </View>
    );
}

const styles = StyleSheet.create({
    field: { paddingVertical: 4 },
});
