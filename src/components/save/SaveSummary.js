import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { newestFrame, useWorkbench } from '../../state/WorkbenchContext.js';
import { useFontScale } from '../../styles/fontScale';
import { layout } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import { fileSize } from '../../utilities/measures.js';
import Button from '../Button.js';
import Label from '../Label.js';
import PictureBox from '../PictureBox.js';
import Thumbnail from '../Thumbnail.js';
import useAnnouncement from '../useAnnouncement.js';

const SIDES = { phone: 104, landscape: 88, tablet: 144, desktop: 176 };
const MIN_TEXT_WIDTH = 150;

/** What will be saved. `result` is the export, once it is ready. */
export default function SaveSummary({ item, fileName, result, isFailed, onCopy }) {
    const { t, i18n } = useTranslation();
    const side = SIDES[useFormFactor()];
    const fontScale = useFontScale();
    const frame = useWorkbench(newestFrame);
    // Nothing on this screen changes the picture, so its thumbnail is made once.
    const [shownItem] = useState(item);
    const waitingText = isFailed ? '' : t('save.measuring');
    const summary = result
        ? t('save.summary', {
              width: result.width,
              height: result.height,
              fileSize: fileSize(result.bytes.length, i18n),
          })
        : null;
    useAnnouncement(summary);

    return (
        <View style={[layout.wrap, styles.summary]}>
            {frame?.view === 'result' ? (
                <PictureBox source={frame.uri} side={side} />
            ) : (
                <Thumbnail item={shownItem} side={side} />
            )}
            <View style={[styles.words, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                <Label kind="heading" numberOfLines={2}>
                    {fileName}
                </Label>
                <Label color="quiet">{summary ?? waitingText}</Label>
                <Button
                    kind="link"
                    icon="content-copy"
                    label={t('save.copy')}
                    onPress={onCopy}
                    style={styles.copy}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 16 },
    words: { flexGrow: 1, flexShrink: 1, gap: 2 },
    copy: { alignSelf: 'flex-start', marginLeft: -8 },
});
