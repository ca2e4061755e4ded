import { DEFAULT_PIPELINE, withChanges } from '../../src/engine/pipeline.js';
import { canvasChanges, getResizeChanges, rangeOfSide } from '../../src/state/sizeFields.js';
import parseRatio from '../../src/utilities/parseRatio.js';

const SIZE = { width: 1000, height: 500 };
const CANVAS = { on: true, mode: 'rel', w: 100, h: 100, ratio: null };

test.each([
    [{}, { mode: 'abs' }, [1000, 500]],
    [{ w: 120 }, { mode: 'abs' }, [1200, 500]],
    [{ ratio: '1:1' }, { mode: 'abs' }, [1000, 1000]],
    [{ on: false, mode: 'abs' }, { on: true }, [1000, 500]],
    [{ on: false, mode: 'abs', w: 900, h: 900 }, { on: true }, [900, 900]],
    [{ mode: 'abs', w: 333, h: 1000 }, { mode: 'rel' }, [33.3, 200]],
    [{ mode: 'abs', w: 1600, h: 50 }, { ratio: '16:9' }, [1600, 900]],
    [{ mode: 'abs', w: 16000, h: 50 }, { ratio: '1:2' }, [8192, 16384]],
])('around 1000×500, a canvas of %j given %j reads %j', (state, changed, [w, h]) => {
    const canvas = { ...CANVAS, ...state };
    const after = withChanges({ canvas }, canvasChanges(canvas, changed, SIZE));
    expect(after.canvas).toEqual({ ...canvas, ...changed, w, h });
});

test('Resize with no typed side starts from the present size each time', () => {
    const toggle = (pipeline, on, size) =>
        withChanges(pipeline, getResizeChanges(pipeline.resize, on, size));
    const switchedOff = toggle(toggle(DEFAULT_PIPELINE, true, SIZE), false, SIZE);
    const { resize } = toggle(switchedOff, true, { width: 300, height: 200 });
    expect(resize).toMatchObject({ on: true, w: 300, h: 200 });
});

test('a field refuses what would take either side past the limit', () => {
    expect(rangeOfSide('width', { shape: SIZE }).max).toBe(16384);
    expect(rangeOfSide('height', { shape: SIZE }).max).toBe(8192);
    expect(rangeOfSide('width', { percentOf: SIZE }).max).toBe(1638.4);
    expect(rangeOfSide('width', { percentOf: { width: 8 } }).min).toBe(12.5);
});

test.each([
    ['16 : 9', '16:9'],
    ['１６：９', '16:9'],
    ['1,91/1', '1.91:1'],
    ['3x2', '3:2'],
    ['4:0', null],
    ['4', null],
])('the ratio %j reads as %j', (typed, ratio) => {
    expect(parseRatio(typed)).toBe(ratio);
});
