import whyNotOverwrite from '../../src/state/saving/whyNotOverwrite.js';
import { pipelineWith } from '../support/nodeEngine.js';

const PLAIN_JPEG = { format: 'jpeg', pictureCount: 1, bitDepth: 8 };

const device = {
    limits: { heic: 'none' },
    originals: { accessTo: ({ handle }) => (handle ? 'held' : 'none') },
};

test.each([
    [undefined, { name: 'a.JPEG' }, {}],
    ['tile', { pipeline: pipelineWith({ 'split.tile': {} }) }, {}],
    ['format', { name: 'a.gif' }, { format: 'gif' }],
    ['format', { name: 'a.heic' }, { format: 'heic' }],
    ['extension', {}, { format: 'png' }],
    ['extension', { name: 'a' }, {}],
    ['pictures', {}, { pictureCount: 2 }],
    ['bitDepth', {}, { bitDepth: 12 }],
    ['cmyk', {}, { isCmyk: true }],
    ['maps', {}, { hasExtraMaps: true }],
    ['access', { handle: undefined }, {}],
])('the reason is %s (case %#)', (reason, fields, file) => {
    const item = {
        name: 'a.jpg',
        handle: {},
        pipeline: pipelineWith(),
        ...fields,
        file: { ...PLAIN_JPEG, ...file },
    };
    expect(whyNotOverwrite(item, device)).toBe(reason);
});
