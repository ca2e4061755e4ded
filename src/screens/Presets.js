import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import PresetCard from '../components/presets/PresetCard.js';
import PresetMenu from '../components/presets/PresetMenu.js';
import usePresetFiles from '../state/presets/usePresetFiles.js';
import { usePresets } from '../state/PresetsContext.js';
import { layout } from '../styles/theme.js';

export default function Presets() {
    const { t } = useTranslation();
    const { presets, templates, refresh } = usePresets();
    const { pickAndImport, exportFile } = usePresetFiles();

    useEffect(() => {
        refresh();
    }, [refresh]);

    return (
        <Page title={t('presets.title')}>
            <View style={layout.wrap}>
                <Label kind="heading" style={layout.grow}>
                    {t('presets.yours')}
                </Label>
                <Button kind="link" label={t('presets.import')} onPress={pickAndImport} />
                {presets.length > 0 && (
                    <Button
                        kind="link"
                        label={t('presets.exportAll')}
                        onPress={() => exportFile(presets)}
                    />
                )}
            </View>
            {presets.length === 0 && <Label color="quiet">{t('presets.noneYet')}</Label>}
            {presets.map((preset) => (
                <PresetCard key={preset.id} preset={preset}>
                    <PresetMenu preset={preset} />
                </PresetCard>
            ))}

            <Label kind="heading" style={styles.templates}>
                {t('presets.templates')}
            </Label>
            {templates.map((template) => (
                <PresetCard key={template.id} preset={template} />
            ))}
        </Page>
    );
}

const styles = StyleSheet.create({
    templates: { marginTop: 12 },
});
