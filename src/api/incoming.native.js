import noop from 'lodash/noop.js';
import { takeOrphanedBackups } from './phone/overwriteBackups.js';

/** Files received without a picker: the backups of overwrites that were interrupted. */
export default {
    takesDrops: false,

    subscribe({ onArrive }) {
        const picks = takeOrphanedBackups().map(({ name, uri }) => ({
            name,
            source: uri,
            sourceKind: 'files',
        }));
        if (picks.length > 0) onArrive({ picks, isRecovery: true });
        return noop;
    },
};
