import noisyLogo from '../support/noisyLogo.js';
import { sharpOf } from '../support/pictures.js';
import runInHermes, { hasHermes } from '../support/runInHermes.js';
import runPureJobs from '../support/runPureJobs.js';

const AUTO = { 'bg.mode': 'auto' };
const savedAs = (format) => ({ output: { format } });

const JOBS = {
    'a turned and cropped picture': [
        'exportPicture',
        {
            'transform.rot90': 1,
            'transform.flipH': true,
            'transform.crop': { x: 9, y: 7, width: 120, height: 90 },
        },
        savedAs('tiff'),
    ],
    'a refined cut-out': [
        'exportPicture',
        {
            ...AUTO,
            'bg.removeSpecks': true,
            'bg.edgeShift': -1,
            'bg.edgeSoften': 2,
            'trim.auto': true,
            'bg.protectMask': [{ points: [5, 5, 30, 20], radius: 4 }],
        },
        savedAs('tiff'),
    ],
    'the mask of a box': [
        'cutBox',
        { 'bg.mode': 'box', 'bg.box': { x: 25, y: 12, width: 140, height: 125 } },
    ],
    'a sticker': [
        'exportPicture',
        {
            ...AUTO,
            'stylize.corners.on': true,
            'stylize.outline.on': true,
            'stylize.outline.fillHoles': true,
            'stylize.shadow.on': true,
        },
        savedAs('tiff'),
    ],
    'a tracing': ['exportPicture', AUTO, savedAs('svg')],
    'the tiles of a sheet': ['findTiles', {}],
};

(hasHermes ? describe : describe.skip)('Hermes and Node', () => {
    let underHermes, underNode;

    beforeAll(async () => {
        const file = await sharpOf(noisyLogo(150))
            .withIccProfile('p3')
            .tiff({ compression: 'lzw' })
            .toBuffer();
        const input = { tiff: file.toString('base64'), jobs: Object.values(JOBS) };
        underNode = await runPureJobs(input);
        underHermes = runInHermes('./test/support/runPureJobs.js', input);
    });

    it.each(Object.keys(JOBS).map((name, index) => [name, index]))(
        'give the same bytes for %s',
        (name, index) => {
            expect(underHermes[index]).toBe(underNode[index]);
        },
    );
});
