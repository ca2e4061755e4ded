import isEqual from 'lodash/isEqual.js';
import { getTileCrop } from '../engine/pipeline.js';
import { seenCrop, storedCrop } from '../engine/transform/transformGeometry.js';
import { fitRatio } from '../utilities/dragRect.js';
import limitResize from '../utilities/limitResize.js';
import { useCurrentItem, useEdit, usePipeline } from './QueueContext.js';
import { useToolOptions } from './WorkbenchContext.js';

export const FIXED_RATIOS = { '1:1': 1, '4:5': 4 / 5, '4:3': 4 / 3, '16:9': 16 / 9 };

/** The open item's crop as it is seen, and the ways to change it. */
export default function useCrop() {
    const { edit } = useEdit();
    const file = useCurrentItem((item) => item.file);
    const transform = usePipeline('transform');
    const initialCrop = usePipeline(getTileCrop);
    const [options, changeOptions] = useToolOptions('crop', { ratioName: 'free' });

    const toSeen = (crop) => seenCrop(file, { ...transform, crop });
    const toStored = (seen) => storedCrop(file, transform, seen);
    const fitToPicture = (seen) => toSeen(toStored(seen));
    const rect = toSeen(transform.crop);
    const initialRect = toSeen(initialCrop);

    const ratioOf = (name) =>
        name === 'original' ? initialRect.width / initialRect.height : FIXED_RATIOS[name];
    // After a turn, an undo or a change of picture, the chosen ratio may no longer be the crop's.
    const chosen = ratioOf(options.ratioName);
    const holds = Math.abs(rect.width - rect.height * chosen) <= Math.max(1, chosen);
    const ratioName = holds ? options.ratioName : 'free';

    function storeRect(seen) {
        const crop = isEqual(seen, initialRect) ? initialCrop : toStored(fitToPicture(seen));
        edit({ 'transform.crop': crop });
    }

    const isOnPicture = (seen) => isEqual(fitToPicture(seen), seen);

    return {
        rect,
        ratioName,
        ratio: ratioOf(ratioName),
        isCropped: !isEqual(transform.crop, initialCrop),
        setRect: (dragged) => storeRect(limitResize(rect, dragged, isOnPicture)),
        remove: () => storeRect(initialRect),
        chooseRatio(name) {
            changeOptions({ ratioName: name });
            if (name !== 'free') storeRect(fitRatio(rect, ratioOf(name), initialRect));
        },
    };
}
