import { useDeferredValue, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getResetChanges, withChanges } from '../../engine/pipeline.js';
import { useCurrentItem, useEdit, usePipeline } from '../../state/QueueContext.js';
import { useWorkbench } from '../../state/WorkbenchContext.js';
import { toFontSize } from '../../styles/fontScale';
import { layout, themedStyles } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import Button from '../Button.js';
import Deferred from '../Deferred.js';
import FormScrollView from '../FormScrollView.js';
import Hint from '../Hint.js';
import Label from '../Label.js';
import { PANELS } from '../panels/index.js';
import SavePresetButton from '../presets/SavePresetButton.js';

/** The open stage's controls, under its name and Reset. */
export default function PanelPane({ style }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { edit } = useEdit();
    const { id, stages, Panel } = useWorkbench((state) =>
        PANELS.find((panel) => panel.id === state.panel),
    );
    const editableId = useCurrentItem((item) => item.file && !item.error && item.id);
    // A newly opened picture is drawn first. Its controls follow in slices that do not block input.
    const showsPanel = useDeferredValue(Boolean(editableId), false);
    const hasFailed = useCurrentItem((item) => Boolean(item.error));
    const defaults = getResetChanges(stages, usePipeline('split.tile'));
    const isUntouched = usePipeline((pipeline) => withChanges(pipeline, defaults) === pipeline);
    const isRoomy = ['tablet', 'desktop'].includes(useFormFactor());
    const titleId = useId();
    const title = t(`panels.${id}`);

    return (
        <View role="region" aria-label={title} style={style}>
            <Deferred>
                <FormScrollView
                    key={id}
                    role="tabpanel"
                    aria-labelledby={titleId}
                    contentContainerStyle={styles.content}
                >
                    <View style={[layout.wrap, styles.head]}>
                        <Label
                            id={titleId}
                            kind="title"
                            aria-level={2}
                            style={[layout.grow, styles.title]}
                        >
                            {title}
                        </Label>
                        <Button
                            kind="link"
                            label={t('common.reset')}
                            disabled={isUntouched}
                            onPress={() => edit(defaults)}
                        />
                    </View>
                    {showsPanel && editableId && <Panel key={editableId} />}
                    {hasFailed && <Hint>{t('editor.nothingToEdit')}</Hint>}
                </FormScrollView>
                {isRoomy && (
                    <View style={styles.footer}>
                        <SavePresetButton />
                    </View>
                )}
            </Deferred>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    content: { gap: 10, padding: 14, paddingTop: 6 },
    head: { justifyContent: 'flex-end', rowGap: 0, marginRight: -8, marginBottom: -6 },
    title: { fontSize: toFontSize(20) },
    footer: {
        paddingHorizontal: 14,
        paddingVertical: 12.5,
        borderTopWidth: 1,
        borderColor: theme.line,
    },
}));
