import { useState } from 'react';
import { usePipeline } from '../../state/QueueContext.js';
import Card from '../Card.js';
import ExpandedContent from '../ExpandedContent.js';
import Setting from '../panels/Setting.js';

/**
 * A card headed by the switch of a setting. Its controls show while that is on. While it
 * `isReplaced` by another stage, it shows as off and disabled, and keeps its values.
 */
export default function SwitchCard({ children, isReplaced, disabled, ...setting }) {
    const isOn = usePipeline(setting.path) && !isReplaced;
    const [hasBeenOff, setHasBeenOff] = useState(!isOn);
    if (!isOn && !hasBeenOff) setHasBeenOff(true);
    return (
        <Card label={setting.label}>
            <Setting {...setting} value={isOn} disabled={disabled || isReplaced} leads />
            {isOn && <ExpandedContent autoScroll={hasBeenOff}>{children}</ExpandedContent>}
        </Card>
    );
}
