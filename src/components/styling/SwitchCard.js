import { usePipeline } from '../../state/QueueContext.js';
import Card from '../Card.js';
import Setting from '../panels/Setting.js';

/** A card headed by the switch of a setting. Its controls show while that is on. */
export default function SwitchCard({ children, ...setting }) {
    const isOn = usePipeline(setting.path);
    return (
        <Card label={setting.label}>
            <Setting {...setting} leads />
            {isOn && children}
        </Card>
    );
}
