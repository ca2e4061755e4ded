import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resetOf, withChanges } from '../../engine/pipeline.js';
import { useCurrentItem, useEdit, usePipeline } from '../../state/QueueContext.js';
import { useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import Button from '../Button.js';
import FormScrollView from '../FormScrollView.js';
import Label from '../Label.js';
import { PANELS } from '../panels/index.js';
import SavePresetButton from '../presets/SavePresetButton.js';

/** The open stage's controls, under its name and Reset. */
export default function PanelPane({ style }) {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const { id, stages, Panel } = useWorkbench((state) =>
        PANELS.find((panel) => panel.id === state.panel),
    );
    const editableId = useCurrentItem((item) => item.file && !item.error && item.id);
    const defaults = resetOf(stages);
    const isUntouched = usePipeline((pipeline) => withChanges(pipeline, defaults) === pipeline);
    const isRoomy = ['tablet', 'desktop'].includes(useFormFactor());
    const title = t(`panels.${id}`);

    return (
        <View role="region" aria-label={title} style={style}>
            <FormScrollView
                key={id}

                contentContainerStyle={styles.content}
            >
                <View style={[layout.row, styles.head]}>
                    <Label kind="heading" style={[layout.fill, styles.title]}>
                        {title}
                    </Label>
                    <Button
                        kind="link"
                        label={t('common.reset')}
                        disabled={isUntouched}
                        onPress={() => edit(defaults)}
                    />
                </View>
                {editableId && <Panel key={editableId} />}
            </FormScrollView>
            {isRoomy && <SavePresetButton style={styles.savePreset} />}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { gap: 10, padding: 14, paddingTop: 6 },
    head: { marginBottom: -6 },
    title: { fontSize: 20 },
    savePreset: { margin: 14, marginTop: 8 },
});
