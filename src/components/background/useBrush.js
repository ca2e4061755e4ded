import { useToolOptions } from '../../state/WorkbenchContext.js';

/** Gives `[{ kind, size }, change]`. The size is as seen, so it suits any picture at any zoom. */
export default function useBrush() {
    return useToolOptions('brush', { kind: 'protect', size: 24 });
}
