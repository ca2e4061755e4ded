import merge from 'lodash/merge.js';
import app from './app.json';
import background from './background.json';
import opening from './opening.json';
import phone from './phone.json';
import presets from './presets.json';
import saving from './saving.json';
import styling from './styling.json';
import subject from './subject.json';
import transform from './transform.json';
import vector from './vector.json';

export default merge(
    {},
    app,
    background,
    opening,
    phone,
    presets,
    saving,
    styling,
    subject,
    transform,
    vector,
);
