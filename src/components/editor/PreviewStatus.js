import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentItem } from '../../state/QueueContext.js';
import { newestFrame, useWorkbench } from '../../state/WorkbenchContext.js';
import { useFontScale } from '../../styles/fontScale';
import { layout } from '../../styles/theme.js';
import Label from '../Label.js';
import ProgressBar from '../ProgressBar.js';
import useAnnouncement from '../useAnnouncement.js';

const LINE_HEIGHT = 20;

/** The size of what is shown, and the preview's progress. Each new item or size is announced. */
export default function PreviewStatus({ style }) {
    const { t } = useTranslation();
    const fontScale = useFontScale();
    const name = useCurrentItem((item) => item.name);
    const frame = useWorkbench(newestFrame);
    const progress = useWorkbench((state) => state.progress);
    const { width, height, exact, view } = frame ?? {};
    const sizeText = frame && t(exact ? 'common.size' : 'editor.aboutSize', { width, height });

    const [resultSizeText, setResultSizeText] = useState(null);
    if (exact && view === 'result' && sizeText !== resultSizeText) setResultSizeText(sizeText);
    useAnnouncement(name);
    useAnnouncement(resultSizeText);

    return (
        <View style={[layout.row, styles.status, { minHeight: LINE_HEIGHT * fontScale }, style]}>
            {view === 'original' && <Label kind="small">{t('editor.original')}</Label>}
            <Label kind="small" color="quiet" style={layout.fill}>
                {sizeText}
            </Label>
            {progress !== null && (
                <ProgressBar
                    label={t('editor.working')}
                    fraction={progress}
                    style={styles.progress}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { marginHorizontal: 14 },
    // Out of the flow: wrapping the text would resize the viewer and restart the preview.
    progress: { position: 'absolute', left: 0, bottom: -4, width: 64, height: 3 },
});
