import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme.js';
import describeError from '../../utilities/describeError.js';
import { useShortcuts } from '../../utilities/pointerAndKeys';
import Button from '../Button.js';
import Label from '../Label.js';
import Notice from '../Notice.js';
import ProgressBar from '../ProgressBar.js';
import FlattenWarning from './FlattenWarning.js';
import OriginalButton from './OriginalButton.js';

/** The foot of the Save screen: the ways to save with the last failure, or the save under way. */
export default function SaveButtons({ item, format, actions }) {
    const { t } = useTranslation();
    const { isSaving, failure, continueFlattened, cancel } = actions;
    const saveAs = {
        label: t('save.saveAs', { format: t(`formats.${format}`) }),
        onPress: actions.saveAs,
    };
    const toFiles = { label: t('save.toFiles'), onPress: actions.saveToFiles };
    useShortcuts(
        { '$mod+s': ({ repeat }) => repeat || isSaving || actions.saveAs() },
        useIsFocused(),
    );

    if (isSaving && !continueFlattened) {
        return (
            <View style={[layout.row, styles.saving]}>
                <View style={[layout.fill, layout.stack]}>
                    <Label kind="strong">{t('save.saving')}</Label>
                    <ProgressBar label={t('save.saving')} fraction={actions.progress} />
                </View>
                <Button label={t('common.cancel')} onPress={cancel} />
            </View>
        );
    }

    return (
        <>
            {failure && (
                <Notice
                    tone="warning"
                    title={t('save.notSaved')}
                    text={describeError(failure, t)}
                    action={failure.code === 'photosDenied' && toFiles}
                />
            )}
            <View style={layout.wrap}>
                <Button kind="primary" {...saveAs} style={styles.button} />
                <OriginalButton
                    item={item}
                    actions={actions}
                    format={format}
                    style={styles.button}
                />
            </View>
            {continueFlattened && (
                <FlattenWarning
                    isOverwrite={actions.isOverwriting}
                    onCancel={cancel}
                    onContinue={continueFlattened}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    saving: { gap: 16 },
    button: { flexGrow: 1, flexBasis: 240 },
});
