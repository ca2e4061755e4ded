import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SETTINGS } from '../../engine/settings.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { useServices } from '../../state/ServicesContext.js';
import { useHasSubject } from '../../state/useSubjectMasks.js';
import { useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import Button from '../Button.js';
import ChoiceRow from '../ChoiceRow.js';
import Hint from '../Hint.js';
import AddModelButton from './AddModelButton.js';
import SearchProgress from './SearchProgress.js';

/** The Background modes, with what Subject and Box need beside them. */
export default function ModePicker() {
    const { t } = useTranslation();
    const { takesModels } = useServices().segmenter;
    const hasSubject = useHasSubject();
    const mode = usePipeline('bg.mode');
    const isAdjusting = useWorkbench(({ tool }) => tool === 'box');
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    const modeAfterCancel = useRef('off');

    function choose(next) {
        if (mode === 'off' || mode === 'auto') modeAfterCancel.current = mode;
        edit({ 'bg.mode': next });
        if (next === 'box') changeWorkbench({ tool: 'box' });
    }

    const options = SETTINGS['bg.mode'].options.map((value) => ({
        value,
        label: t(`subject.modes.${value}`),
        disabled: value === 'subject' && !hasSubject,
    }));
    return (
        <>
            <ChoiceRow label={t('subject.mode')} options={options} value={mode} onChange={choose} />
            <SearchProgress onCancel={() => choose(modeAfterCancel.current)}>
                {mode === 'box' && (
                    <Button
                        kind={isAdjusting ? 'primary' : 'plain'}
                        icon={isAdjusting ? 'check' : 'selection-drag'}
                        label={t(isAdjusting ? 'common.done' : 'subject.adjustBox')}
                        onPress={() => changeWorkbench({ tool: isAdjusting ? null : 'box' })}
                    />
                )}
            </SearchProgress>
            {mode === 'box' && <Hint>{t('subject.boxHint')}</Hint>}
            {mode !== 'box' && !hasSubject && (
                <>
                    <Hint>{t(takesModels ? 'subject.needsModel' : 'subject.needsSystem')}</Hint>
                    {takesModels && (
                        <AddModelButton kind="link" icon="plus" onAdded={() => choose('subject')} />
                    )}
                </>
            )}
        </>
    );
}
