import xor from 'lodash/xor.js';
import { useCurrentItem, usePipeline } from '../../state/QueueContext.js';
import useFinding from '../../state/useFinding.js';
import { useToolOptions } from '../../state/WorkbenchContext.js';

/** The open item's tiles in the way it is split `by`, each `isKept` until it is toggled. */
export default function useTiles() {
    const id = useCurrentItem((item) => item.id);
    const { result: found, error, isFresh } = useFinding('findTiles');
    const [{ leftOut }, changeOptions] = useToolOptions('split', { leftOut: [] });
    const onlyShapesFound = found?.gaps.length === 0 && found.shape.length > 0;
    const by = usePipeline('split.by') ?? (onlyShapesFound ? 'shape' : 'gaps');

    let kept = 0;
    const tiles = (found?.[by] ?? []).map((rect) => {
        const key = [id, rect.x, rect.y, rect.width, rect.height].join();
        const isKept = !leftOut.includes(key);
        return { key, rect, isKept, fileNumber: isKept ? ++kept : null };
    });
    const toggle = (key) => changeOptions({ leftOut: xor(leftOut, [key]) });
    return { found, error, isFresh, by, tiles, toggle };
}
