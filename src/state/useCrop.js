import isEqual from 'lodash/isEqual.js';
import { seenCrop, seenFrame, storedCrop } from '../engine/transform/transformGeometry.js';
import { fitRatio } from '../utilities/dragRect.js';
import { useCurrentItem, useEdit, usePipeline } from './QueueContext.js';
import { useToolOptions } from './WorkbenchContext.js';

export const FIXED_RATIOS = { '1:1': 1, '4:5': 4 / 5, '4:3': 4 / 3, '16:9': 16 / 9 };

/** The open item's crop as it is seen, and the ways to change it. */
export default function useCrop() {
    const { edit } = useEdit();
    const file = useCurrentItem((item) => item.file);
    const transform = usePipeline('transform');
    const [options, changeOptions] = useToolOptions('crop', { ratioName: 'free' });
    const frame = seenFrame(file, transform);
    const { defaultCrop } = frame;
    const rect = seenCrop(file, transform);

    const ratioOf = (name) =>
        name === 'original' ? defaultCrop.width / defaultCrop.height : FIXED_RATIOS[name];
    // After a turn, an undo or a change of picture, the chosen ratio may no longer be the crop's.
    const chosen = ratioOf(options.ratioName);
    const holds = Math.abs(rect.width - rect.height * chosen) <= Math.max(1, chosen);
    const ratioName = holds ? options.ratioName : 'free';

    function setRect(drawn) {
        const fitted = seenCrop(file, { ...transform, crop: storedCrop(file, transform, drawn) });
        const crop = isEqual(drawn, defaultCrop) ? null : storedCrop(file, transform, fitted);
        edit({ 'transform.crop': crop });
    }

    return {
        rect,
        ratioName,
        ratio: ratioOf(ratioName),
        isCropped: transform.crop !== null,
        setRect,
        remove: () => setRect(defaultCrop),
        chooseRatio(name) {
            changeOptions({ ratioName: name });
            if (name !== 'free') setRect(fitRatio(rect, ratioOf(name), frame));
        },
    };
}
