import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SETTINGS } from '../../engine/settings.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { useServices } from '../../state/ServicesContext.js';
import { useHasSubject } from '../../state/useSubjectMasks.js';
import { FOCUS_PREVIEW, useChangeWorkbench } from '../../state/WorkbenchContext.js';
import Button from '../Button.js';
import ChoiceRow from '../ChoiceRow.js';
import Hint from '../Hint.js';
import AddModelDialog from './AddModelDialog.js';
import BoxControls from './BoxControls.js';

/** The Background modes, with the controls of Box and the reason why Subject is unavailable. */
export default function ModePicker() {
    const { t } = useTranslation();
    const { takesModels } = useServices().segmenter;
    const hasSubject = useHasSubject();
    const mode = usePipeline('bg.mode');
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    const [isAddingModel, setIsAddingModel] = useState(false);

    function selectMode(value) {
        edit({ 'bg.mode': value });
        if (value === 'box') changeWorkbench({ tool: 'box' });
    }

    const options = SETTINGS['bg.mode'].options.map((value) => ({
        value,
        label: t(`subject.modes.${value}`),
        disabled: value === 'subject' && !hasSubject,
    }));
    const explainsSubject = !hasSubject && mode !== 'box';
    return (
        <>
            <ChoiceRow
                label={t('subject.mode')}
                options={options}
                value={mode}
                onChange={selectMode}
                onActivate={(value) => value === 'box' && changeWorkbench(FOCUS_PREVIEW)}
            />
            {mode === 'box' && <BoxControls />}
            {explainsSubject && (
                <Hint>{t(takesModels ? 'subject.needsModel' : 'subject.needsSystem')}</Hint>
            )}
            {explainsSubject && takesModels && (
                <Button
                    kind="link"
                    icon="plus"
                    label={t('subject.addModel')}
                    onPress={() => setIsAddingModel(true)}
                    style={styles.addModel}
                />
            )}
            {isAddingModel && (
                <AddModelDialog
                    onAdded={() => selectMode('subject')}
                    onClose={() => setIsAddingModel(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    addModel: { alignSelf: 'flex-start', marginLeft: -10, marginTop: -8 },
});
