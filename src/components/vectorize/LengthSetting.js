import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import round from 'lodash/round.js';
import { SETTINGS } from '../../engine/settings.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import Setting from '../panels/Setting.js';
import { inUnit, LENGTH_UNITS } from './lengthUnits.js';

/** A setting in millimeters, shown in the chosen unit. While it is unset it shows `fallbackMm`. */
export default function LengthSetting({ path, fallbackMm = null, ...props }) {
    const { edit } = useEdit();
    const unit = usePipeline('vectorize.cutLine.unit');
    const lengthMm = usePipeline(path) ?? fallbackMm;
    const { millimeters, digits } = LENGTH_UNITS[unit];
    return (
        <Setting
            {...props}
            path={path}
            unit={unit}
            value={lengthMm === null ? null : inUnit(lengthMm, unit)}
            min={inUnit(SETTINGS[path].min, unit, ceil)}
            max={inUnit(SETTINGS[path].max, unit, floor)}
            step={1 / 10 ** digits}
            onChange={(length) => edit({ [path]: round(length * millimeters, 2) }, path)}
        />
    );
}
