import { useDerivedValue } from 'react-native-reanimated';
import { mapRect } from '../../engine/geometry.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import ThirdsGrid from './ThirdsGrid.js';

export default function StraightenTool({ frame, viewer, toViewer }) {
    const isStraightening = useCurrentItem(
        ({ gesture, pipeline }) => gesture === 'transform.angle' || pipeline.transform.angle !== 0,
    );
    const pictureRect = mapRect(toViewer, frame);
    const gridRect = useDerivedValue(() => pictureRect);
    return isStraightening && <ThirdsGrid rect={gridRect} viewer={viewer} />;
}
