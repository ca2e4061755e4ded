import { fromByteArray, toByteArray } from 'base64-js';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import mapKeys from 'lodash/mapKeys.js';
import { mediaTypeOf } from '../../engine/formats/fileNames.js';
import KisscutError, { isOpenFailure } from '../../engine/KisscutError.js';
import { mapPictures } from './look.js';
import readPreset, { wrongField } from './readPreset.js';

const VERSION = 1;
const DATA_URI_HEAD = /^\s*data:[^,]*;base64,/i;

export const isPresetFile = ({ name }) => /\.json$/i.test(name);

// Keys inside `pipeline` are matched by readPreset.
const lowerCaseKeys = (object) => mapKeys(object, (value, key) => key.trim().toLowerCase());

function parsePresets(bytes) {
    // Without `fatal`, the © of a file in Windows-1252 would be stamped as U+FFFD.
    const text = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    if (isError(text)) throw new KisscutError('preset.encoding');
    const file = attempt(JSON.parse, text);
    if (isError(file)) throw new KisscutError('preset.notJson', { cause: file.message });

    const { version = VERSION, presets } = lowerCaseKeys(file);
    if (!Array.isArray(presets) || presets.length === 0) throw new KisscutError('preset.none');
    if (Number(version) !== VERSION) throw wrongField('version', 'choice', { options: VERSION });
    return presets.map(lowerCaseKeys);
}

function bytesOfDataUri(uri, field) {
    const digits = uri.replace(DATA_URI_HEAD, '').replace(/\s/g, '');
    if (!DATA_URI_HEAD.test(uri) || digits.length % 4 !== 0) throw wrongField(field, 'picture');
    return toByteArray(digits);
}

/**
 * The named looks in a preset file, their pictures copied to `pictures` (see presetPictures.js).
 * A failure inside a preset carries that one's `presetName`.
 */
export async function readPresetFile(bytes, pictures) {
    const keep = (uri, field) =>
        pictures.keep(bytesOfDataUri(uri, field)).catch((error) => {
            throw isOpenFailure(error) ? wrongField(field, 'picture') : error;
        });

    const looks = [];
    for (const given of parsePresets(bytes)) {
        try {
            looks.push(await mapPictures(readPreset(given), keep));
        } catch (error) {
            throw Object.assign(error, { presetName: given.name });
        }
    }
    return looks;
}

export async function writePresetFile(looks, pictures) {
    async function dataUriOf(id) {
        const { bytes, format } = await pictures.read(id);
        return `data:${mediaTypeOf(format)};base64,${fromByteArray(bytes)}`;
    }
    const presets = await Promise.all(
        looks.map(({ name, stages, pipeline }) =>
            mapPictures({ name, stages, pipeline }, dataUriOf),
        ),
    );
    return new TextEncoder().encode(`${JSON.stringify({ version: VERSION, presets }, null, 4)}\n`);
}
