import { unzipSync } from 'fflate';
import { fileOf } from './driveApp.js';

/** The text of a preset file that holds one preset with every stage of this pipeline. */
export const presetText = (pipeline, name = 'Look') =>
    JSON.stringify({ version: 1, presets: [{ name, stages: Object.keys(pipeline), pipeline }] });

export const presetFile = (pipeline, name) => fileOf('look.json', presetText(pipeline, name));

/** The files, by name, of the ZIP that a control downloads. */
export const zipFrom = async (app, control) => unzipSync((await app.downloadFrom(control)).bytes);
