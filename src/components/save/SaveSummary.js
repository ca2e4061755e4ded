import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fileSize } from '../../utilities/measures.js';
import Button from '../Button.js';
import Label from '../Label.js';
import useAnnouncement from '../useAnnouncement.js';

/** The name and size of the file that will be saved. `result` is the export, once it is ready. */
export default function SaveSummary({ fileName, result, isFailed, isCentered, onCopy }) {
    const { t, i18n } = useTranslation();
    // The no-break space keeps the line's height.
    const pendingText = isFailed ? '\u00a0' : t('save.measuring');
    const summary = result
        ? t('save.summary', {
              width: result.width,
              height: result.height,
              fileSize: fileSize(result.bytes.length, i18n),
          })
        : null;
    useAnnouncement(summary);

    return (
        <View style={styles.summary}>
            <Label kind="heading" numberOfLines={2} centered={isCentered}>
                {fileName}
            </Label>
            <Label color="quiet" centered={isCentered}>
                {summary ?? pendingText}
            </Label>
            <Button
                kind="link"
                icon="content-copy"
                label={t('save.copy')}
                onPress={onCopy}
                style={isCentered ? styles.centeredButton : styles.leadingButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 2 },
    centeredButton: { alignSelf: 'center' },
    leadingButton: { alignSelf: 'flex-start', marginLeft: -8 },
});
