import getBandTextChanges from '../../src/state/getBandTextChanges.js';
import { DEFAULT_PIPELINE, withChanges } from '../../src/engine/pipeline.js';

const typeTitle = (pipeline, text, bandWidth) =>
    withChanges(pipeline, getBandTextChanges(pipeline, 'title', text, bandWidth));

test.each([
    [64, 8],
    [1000, 72],
    [6000, 432],
])('a new title on a picture %d px wide starts at size %d', (bandWidth, expectedSize) => {
    expect(typeTitle(DEFAULT_PIPELINE, 'A', bandWidth).text.title.size).toBe(expectedSize);
});

test.each([
    ['already has a text', { 'text.title.text': 'A' }, 72],
    ['has a chosen size', { 'text.title.size': 30 }, 30],
])('a title that %s keeps its size', (name, changes, expectedSize) => {
    const pipeline = withChanges(DEFAULT_PIPELINE, changes);
    expect(typeTitle(pipeline, 'AB', 6000).text.title.size).toBe(expectedSize);
});
