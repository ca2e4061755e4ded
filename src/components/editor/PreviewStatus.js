import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { newestFrame, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import Label from '../Label.js';
import ProgressBar from '../ProgressBar.js';

/** The size of what is shown, and how far the preview has come. */
export default function PreviewStatus() {
    const { t } = useTranslation();
    const frame = useWorkbench(newestFrame);
    const progress = useWorkbench((state) => state.progress);
    const { width, height, exact, view } = frame ?? {};
    return (
        <View style={[layout.row, styles.status]}>
            {view === 'original' && <Label kind="small">{t('editor.original')}</Label>}
            <Label kind="small" color="quiet" style={layout.fill}>
                {frame && t(exact ? 'common.size' : 'editor.aboutSize', { width, height })}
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
    status: { minHeight: 26, paddingHorizontal: 14, paddingTop: 6 },
    progress: { width: 64, height: 4 },
});
