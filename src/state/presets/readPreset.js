import isPlainObject from 'lodash/isPlainObject.js';
import { normalizeHex } from '../../engine/color.js';
import { formatOfName } from '../../engine/formats/fileNames.js';
import KisscutError from '../../engine/KisscutError.js';
import { DEFAULT_PIPELINE, withChanges } from '../../engine/pipeline.js';
import { SETTINGS } from '../../engine/settings.js';
import parseNumber, { snapToStep } from '../../utilities/parseNumber.js';
import parseRatio from '../../utilities/parseRatio.js';
import { LOOK_STAGES, lookOf } from './look.js';
import { hasNameLength, LONGEST_NAME, tidyName } from './presetNames.js';

const isText = (value) => typeof value === 'string';

const fold = (word) =>
    word
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s_-]/g, '');

/** The word that was meant, in whatever letter case and spacing it was typed. */
const oneOf = (words, typed) =>
    isText(typed) ? words.find((word) => fold(word) === fold(typed)) : undefined;

export const wrongField = (field, problem, details) =>
    new KisscutError(`preset.${problem}`, { field, ...details });

/** For each type of setting, the value that was meant, or nothing. */
const READERS = {
    toggle: (value) => ({ true: true, false: false })[oneOf(['true', 'false'], String(value))],
    number(value, { min, max, step }) {
        const number = isText(value) ? parseNumber(value, { allowsThousands: max >= 1000 }) : value;
        if (Number.isFinite(number) && number >= min && number <= max) {
            return snapToStep(number, step);
        }
    },
    choice: (value, { options }) =>
        oneOf(options, value) ?? oneOf(options, formatOfName(`.${value}`)),
    color: (value) => (isText(value) ? normalizeHex(value) : null),
    text: (value, { maxLength }) => (String(value).length <= maxLength ? String(value) : null),
    picture: (value) => (isText(value) ? value : null),
    ratio: (value) => parseRatio(String(value)),
};

function readSetting(path, given) {
    const setting = SETTINGS[path];
    const { type, min, max, maxLength, options } = setting;
    const value = typeof given === 'object' ? null : READERS[type](given, setting);
    if (value !== null && value !== undefined) return value;
    throw wrongField(path, type, { min, max: max ?? maxLength, options: options?.join(', ') });
}

/** The `[path, value]` of each setting in a branch of a pipeline. Null stands for the default. */
function readBranch(branch, defaults, trail) {
    if (!isPlainObject(branch)) throw wrongField(trail.join('.') || 'pipeline', 'group');
    return Object.entries(branch).flatMap(([typed, given]) => {
        const key = oneOf(Object.keys(defaults), typed);
        const path = [...trail, key ?? typed].join('.');
        if (!key) throw wrongField(path, 'unknown');
        if (given === null || SETTINGS[path]?.ofOnePicture) return [];
        return path in SETTINGS
            ? [[path, readSetting(path, given)]]
            : readBranch(given, defaults[key], [...trail, key]);
    });
}

function readStages(given) {
    const stages = [given].flat().map((typed) => oneOf(LOOK_STAGES, typed));
    if (stages.length > 0 && stages.every(Boolean)) return stages;
    throw wrongField('stages', 'choice', { options: LOOK_STAGES.join(', ') });
}

/** `{ name, stages, pipeline }` of a stored or imported preset. Throws the first wrong field. */
export default function readPreset(given) {
    if (!isText(given?.name) || !hasNameLength(given.name)) {
        throw new KisscutError('preset.name', { max: LONGEST_NAME });
    }
    const misplacedStage = LOOK_STAGES.find((stage) => stage in given);
    if (misplacedStage) throw wrongField(misplacedStage, 'misplaced');
    const settings = Object.fromEntries(readBranch(given.pipeline, DEFAULT_PIPELINE, []));
    const stages = readStages(given.stages ?? Object.keys(given.pipeline));
    return { name: tidyName(given.name), ...lookOf(withChanges({}, settings), stages) };
}
