import uniqueId from 'lodash/uniqueId.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_PIPELINE, withChanges } from '../../engine/pipeline.js';
import { getBatchItems } from '../batch/batchEntries.js';
import { useNotify } from '../NoticeContext.js';
import { usePresets } from '../PresetsContext.js';
import { useQueueStore } from '../QueueContext.js';
import { useHasSubject } from '../useSubjectMasks.js';
import useUndoableEdit from '../useUndoableEdit.js';
import { asksForSubject, changesOf, withoutSubject } from './look.js';

/** The ways that a preset, a template or a bare look gets onto pictures. */
export default function useLooks() {
    const { t } = useTranslation();
    const { getState } = useQueueStore();
    const applyEdit = useUndoableEdit();
    const { change } = usePresets();
    const hasSubject = useHasSubject();
    const notify = useNotify();

    return useMemo(() => {
        // A user's preset keeps Subject, so that saving fails instead of writing an uncut picture.
        const changesHere = (look) =>
            changesOf(look.template && !hasSubject ? withoutSubject(look) : look);

        function take(look) {
            if (look.id) change({ type: 'used', id: look.id });
            // Templates never promised Subject.
            if (!hasSubject && !look.template && asksForSubject(look)) {
                notify({ text: t('presets.noSubject'), tone: 'warning' });
            }
            return changesHere(look);
        }

        return {
            changesHere,

            apply: (preset) =>
                applyEdit(
                    { type: 'edit', changes: take(preset) },
                    t('presets.applied', { name: preset.name }),
                ),

            applyToAll: (look) =>
                applyEdit(
                    { type: 'editAll', changes: take(look), group: uniqueId('all') },
                    t('presets.appliedToAll', { count: getBatchItems(getState()).length }),
                ),

            /** Picks that will enter the queue with a preset on them. */
            onPicks(preset, picks) {
                const pipeline = withChanges(DEFAULT_PIPELINE, take(preset));
                notify({ text: t('presets.applied', { name: preset.name }), topic: 'applied' });
                return picks.map((pick) => ({ ...pick, pipeline }));
            },
        };
    }, [t, applyEdit, getState, change, hasSubject, notify]);
}
