import { mapRect } from '../../engine/geometry.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import ThirdsGrid from './ThirdsGrid.js';

export default function StraightenTool({ frame, viewer, toViewer }) {
    const isStraightening = useCurrentItem(
        ({ gesture, pipeline }) => gesture === 'transform.angle' || pipeline.transform.angle !== 0,
    );
    return isStraightening && <ThirdsGrid rect={mapRect(toViewer, frame)} viewer={viewer} />;
}
