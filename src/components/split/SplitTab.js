import useFinding, { useKeepFinding } from '../../state/useFinding.js';
import { useWorkbench } from '../../state/WorkbenchContext.js';
import StageTab from '../editor/StageTab.js';

/** Searches the open picture for tiles, and offers the stage where there are several. */
export default function SplitTab({ ref, panel }) {
    useKeepFinding('findTiles');
    const { result } = useFinding('findTiles');
    const isOpen = useWorkbench((state) => state.panel === panel.id);
    const hasTiles = result?.gaps.length > 0 || result?.shape.length > 0;
    return isOpen || hasTiles ? <StageTab ref={ref} panel={panel} /> : null;
}
