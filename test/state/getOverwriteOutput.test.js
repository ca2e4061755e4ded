import getOverwriteOutput from '../../src/state/saving/getOverwriteOutput.js';

const CONTEXT = { limits: { heic: 'fixed' }, defaultQuality: 90 };

test("the original's format is kept, with the quality on the visible slider", () => {
    const output = getOverwriteOutput({ format: 'jpeg' }, { format: 'webp', quality: 70 }, CONTEXT);
    expect(output).toEqual({ format: 'jpeg', quality: 70 });
});

test('the default quality applies while the slider is hidden', () => {
    const output = getOverwriteOutput({ format: 'jpeg' }, { format: 'png', quality: 5 }, CONTEXT);
    expect(output.quality).toBe(90);
});
