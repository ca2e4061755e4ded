import clamp from 'lodash/clamp.js';
import { lookOf } from './look.js';

const TRIM = { auto: true };
const PHOTO_CUT_OUT = { bg: { mode: 'subject' }, trim: TRIM };
const ARTWORK_CUT_OUT = { bg: { mode: 'auto' }, trim: TRIM };
// Stages at their defaults: a template promises a result, whichever one was tried before it.
const PLAIN = { stylize: {}, backdrop: {}, frame: {} };

const WIDTH_PERCENT_PER_CHARACTER = 2;

/** `sizePct` is the width of the whole text, so it grows with `text` to keep the type size. */
export function createWatermarkLook(text) {
    const sizePct = clamp(text.length * WIDTH_PERCENT_PER_CHARACTER, 6, 60);
    const watermark = {
        text,
        sizePct,
        margin: 48,
        opacity: 90,
        color: '#FFFFFFFF',
        outlined: true,
    };
    return lookOf({ text: { watermark } }, ['text']);
}

const PIPELINES = {
    marketplace: {
        ...PLAIN,
        ...PHOTO_CUT_OUT,
        backdrop: { fill: 'color', color: '#FFFFFFFF' },
        frame: { on: true, w: 2000, h: 2000, fillPct: 85 },
        output: { format: 'jpeg', quality: 90 },
    },
    transparent: { ...PLAIN, ...PHOTO_CUT_OUT, output: { format: 'png' } },
    dieCut: {
        ...PLAIN,
        ...ARTWORK_CUT_OUT,
        stylize: { outline: { on: true, width: 24, fillHoles: true } },
        output: { format: 'png' },
    },
    whatsApp: {
        ...PLAIN,
        ...ARTWORK_CUT_OUT,
        stylize: { outline: { on: true, width: 8, fillHoles: true } },
        frame: { on: true, w: 512, h: 512, fillPct: 90 },
        output: { format: 'webp', quality: 90, maxKb: 100 },
    },
    shirt: {
        ...PLAIN,
        ...ARTWORK_CUT_OUT,
        frame: { on: true, w: 4500, h: 5400, fillPct: 90 },
        output: { format: 'png', dpi: 300 },
    },
    // Only previewed: applying this template asks for the user's own text.
    watermark: createWatermarkLook('© Kisscut Studio').pipeline,
};

/** The built-in presets. Their names are translated, under `templates.<template>`. */
export const TEMPLATES = Object.entries(PIPELINES).map(([template, pipeline]) => ({
    id: `template-${template}`,
    template,
    ...lookOf(pipeline, Object.keys(pipeline)),
}));
