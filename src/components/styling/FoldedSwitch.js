import { usePipeline } from '../../state/QueueContext.js';
import Fold from '../Fold.js';
import Setting from '../panels/Setting.js';

/** A rarely needed switch under "More", which starts unfolded if it is on. */
export default function FoldedSwitch(setting) {
    return (
        <Fold startsOpen={usePipeline(setting.path)}>
            <Setting {...setting} />
        </Fold>
    );
}
