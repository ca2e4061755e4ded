import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { layout, themedStyles } from '../../styles/theme.js';
import { PANELS } from '../panels/index.js';
import StageTab from './StageTab.js';

export default function StageStrip() {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={layout.grow}>
            <View role="tablist" aria-label={t('editor.stages')} style={styles.tabs}>
                {PANELS.map((panel) => {
                    const { Tab = StageTab } = panel;
                    return <Tab key={panel.id} panel={panel} />;
                })}
            </View>
        </ScrollView>
    );
}

const useStyles = themedStyles((theme) => ({
    strip: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderColor: theme.line },
    tabs: { flexDirection: 'row', flexGrow: 1, gap: 2, padding: 6 },
}));
