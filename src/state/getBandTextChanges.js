import clamp from 'lodash/clamp.js';
import { SETTINGS } from '../engine/settings.js';

// The band width that the default text sizes suit.
const REFERENCE_WIDTH = 1000;

/**
 * The changes that set the `text` of the 'title' or 'caption'. A new band at the default size is
 * scaled to `bandWidth`, so that it is neither tiny on a photo nor huge on an icon.
 */
export default function getBandTextChanges(pipeline, bandName, text, bandWidth) {
    const band = pipeline.text[bandName];
    const { initial, min, max } = SETTINGS[`text.${bandName}.size`];
    const isNew = band.text === '' && band.size === initial;
    const scaledSize = clamp(Math.round((initial * bandWidth) / REFERENCE_WIDTH), min, max);
    return { [`text.${bandName}`]: { ...band, text, size: isNew ? scaledSize : band.size } };
}
