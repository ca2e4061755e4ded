import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useServices } from '../../state/ServicesContext.js';
import { useSubjectState, useSubjectStore } from '../../state/useSubjectMasks.js';
import { RADIUS, themedStyles } from '../../styles/theme.js';
import describeError from '../../utilities/describeError.js';
import Button from '../Button.js';
import Dialog from '../Dialog.js';
import Label from '../Label.js';
import Notice from '../Notice.js';

// Opened in the user's browser; the app itself never downloads a model.
const RELEASE_PAGE_URL = 'https://github.com/danielgatis/rembg/releases/tag/v0.0.0';
const SUGGESTED_FILES = { u2net: 'u2netp.onnx', isnet: 'isnet-general-use.onnx' };

/** Explains which model file to get, and adds the one that the user picks. */
export default function AddModelDialog({ onAdded, onClose }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { files } = useServices();
    const { addModel } = useSubjectStore();
    const isChecking = useSubjectState((state) => state.isChangingModel);
    const [failure, setFailure] = useState(null);

    async function pickModel() {
        const pick = await files.pickOne('.onnx');
        if (!pick) return;
        setFailure(null);
        try {
            await addModel(pick.source);
            onClose();
            onAdded?.();
        } catch (error) {
            setFailure({ name: pick.name, error });
        }
    }

    return (
        <Dialog
            title={t('subject.addModel')}
            text={t('subject.addModelText')}
            confirm={{ label: t('subject.chooseFile'), disabled: isChecking, onPress: pickModel }}
            closeLabel={t('common.close')}
            onClose={onClose}
        >
            <View style={styles.suggestions}>
                {Object.entries(SUGGESTED_FILES).map(([family, fileName]) => (
                    <View key={family}>
                        <Label kind="strong">{fileName}</Label>
                        <Label kind="small" color="quiet">
                            {t(`subject.families.${family}`)}
                        </Label>
                    </View>
                ))}
            </View>
            <Button
                kind="link"
                icon="open-in-new"
                label={t('subject.openReleasePage')}
                onPress={() => Linking.openURL(RELEASE_PAGE_URL)}
            />
            {isChecking && <Notice text={t('subject.checking')} />}
            {failure && (
                <Notice
                    tone="warning"
                    title={t('subject.couldNotAdd', { name: failure.name })}
                    text={describeError(failure.error, t)}
                />
            )}
        </Dialog>
    );
}

const useStyles = themedStyles((theme) => ({
    suggestions: { gap: 10, padding: 14, borderRadius: RADIUS.card, backgroundColor: theme.well },
}));
