import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import PresetCards from '../components/presets/PresetCards.js';
import SavePresetButton from '../components/presets/SavePresetButton.js';
import usePresetFiles from '../state/presets/usePresetFiles.js';
import { usePresets } from '../state/PresetsContext.js';
import { useCurrentItem } from '../state/QueueContext.js';
import { useHasSubject } from '../state/useSubjectMasks.js';
import { layout } from '../styles/theme.js';

export default function Presets() {
    const { t } = useTranslation();
    const { presets, templates, refresh } = usePresets();
    const { pickAndImport, exportFile } = usePresetFiles();
    const hasOpenItem = useCurrentItem(Boolean);
    const hasSubject = useHasSubject();

    useEffect(() => {
        refresh();
    }, [refresh]);

    return (
        <Page title={t('presets.title')} scrolls={false}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <View style={layout.wrap}>
                    <Label kind="heading" style={layout.grow}>
                        {t('presets.yours')}
                    </Label>
                    <View style={[layout.wrap, layout.shrink, styles.fileActions]}>
                        <Button kind="link" label={t('presets.import')} onPress={pickAndImport} />
                        {presets.length > 0 && (
                            <Button
                                kind="link"
                                label={t('presets.exportAll')}
                                onPress={() => exportFile(presets)}
                            />
                        )}
                    </View>
                </View>
                {presets.length > 0 ? (
                    <PresetCards presets={presets} />
                ) : (
                    <Card style={[layout.wrap, styles.empty]}>
                        <Label color="quiet" style={styles.emptyText}>
                            {t('presets.noneYet')}
                        </Label>
                        {hasOpenItem && <SavePresetButton />}
                    </Card>
                )}

                <View style={styles.templatesHeading}>
                    <Label kind="heading">{t('presets.templates')}</Label>
                    {!hasSubject && (
                        <Label kind="small" color="quiet">
                            {t('presets.templatesUseAuto')}
                        </Label>
                    )}
                </View>
                <PresetCards presets={templates} />
            </ScrollView>
        </Page>
    );
}

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: 1000, alignSelf: 'center', gap: 12, padding: 14 },
    fileActions: { rowGap: 0, marginHorizontal: -8 },
    empty: { paddingVertical: 14 },
    emptyText: { flexGrow: 1, maxWidth: '100%', flexBasis: 240 },
    templatesHeading: { gap: 2, marginTop: 12 },
});
