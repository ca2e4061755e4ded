import { usePipeline } from '../../state/QueueContext.js';
import CanvasCard from '../styling/CanvasCard.js';
import FrameCard from '../styling/FrameCard.js';
import ResizeCard from '../styling/ResizeCard.js';

export default function ResizePanel() {
    const isFramed = usePipeline('frame.on');
    return (
        <>
            <ResizeCard isReplaced={isFramed} />
            <CanvasCard isReplaced={isFramed} />
            <FrameCard />
        </>
    );
}
