import uniqueId from 'lodash/uniqueId.js';
import { useTranslation } from 'react-i18next';
import { useHasSubject } from '../useSubjectMasks.js';
import useUndoableEdit from '../useUndoableEdit.js';
import { isCutOutDoubt } from './doubtOf.js';

const needsAnotherMode = ({ item, doubt, error }) =>
    error?.code === 'subject.unavailable' ||
    (item.pipeline.bg.mode === 'auto' && isCutOutDoubt(doubt) && doubt !== 'filledHoles');

/** `applyMode()` switches the `count` entries whose cut-out failed to the best available mode. */
export default function useRecut(entries) {
    const { t } = useTranslation();
    const applyEdit = useUndoableEdit();
    const mode = useHasSubject() ? 'subject' : 'box';
    const modeName = t(`subject.modes.${mode}`);
    const ids = entries.filter(needsAnotherMode).map(({ id }) => id);

    function applyMode() {
        const changes = { 'bg.mode': mode };
        const text = t('batch.recutDone', { count: ids.length, mode: modeName });
        applyEdit({ type: 'editItems', ids, changes, group: uniqueId('recut') }, text, ids[0]);
    }

    return { modeName, count: ids.length, applyMode };
}
