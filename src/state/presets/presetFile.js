import { fromByteArray, toByteArray } from 'base64-js';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { mediaTypeOf } from '../../engine/formats/fileNames.js';
import KisscutError, { isOpenFailure } from '../../engine/KisscutError.js';
import { mapPictures } from './look.js';
import readPreset, { wrongField } from './readPreset.js';

const VERSION = 1;
const DATA_URI_HEAD = /^\s*data:[^,]*;base64,/i;

export const isPresetFile = ({ name }) => /\.json$/i.test(name);

function parse(bytes) {
    const file = attempt(JSON.parse, new TextDecoder().decode(bytes));
    if (isError(file)) throw new KisscutError('preset.notJson', { cause: file.message });
    if (!Array.isArray(file?.presets) || file.presets.length === 0) {
        throw new KisscutError('preset.none');
    }
    const { version = VERSION, presets } = file;
    if (Number(version) !== VERSION) throw wrongField('version', 'choice', { options: VERSION });
    return presets;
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
    for (const given of parse(bytes)) {
        try {
            looks.push(await mapPictures(readPreset(given), keep));
        } catch (error) {
            throw Object.assign(error, { presetName: given?.name });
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
