import nodeRaster from '../standIns/nodeRaster.js';
import { createNodeEngine, requestFor } from '../support/nodeEngine.js';
import { bitmapOf, pngOf } from '../support/pictures.js';

const PHOTO = bitmapOf(80, 40, () => [200, 30, 90]);
const WATERMARK = bitmapOf(8, 8, () => [0, 0, 0]);
const RESIZE = { 'resize.on': true, 'resize.w': 20, 'resize.h': 20 };
const FRAME = { 'frame.on': true, 'frame.w': 40, 'frame.h': 40, 'frame.fillPct': 50 };

function setUpEngine() {
    const decode = jest.fn(nodeRaster.decode);
    const engine = createNodeEngine({
        raster: { ...nodeRaster, decode },
        readBytes: async (source) => (source === 'watermark' ? pngOf(WATERMARK) : source),
    });

    async function exportItem(id, changes) {
        const request = await requestFor(PHOTO, changes);
        return engine.run('exportPicture', { ...request, id, output: { format: 'png' } });
    }

    const getDecodedHeaders = () => decode.mock.calls.map(([, header]) => header);
    return { engine, exportItem, getDecodedHeaders };
}

test('the items of a batch share one decoded watermark', async () => {
    const { engine, getDecodedHeaders } = setUpEngine();
    const changes = { 'text.watermark.kind': 'image', 'text.watermark.imageUri': 'watermark' };
    const request = { ...(await requestFor(PHOTO, changes)), output: { format: 'png' } };
    await Promise.all(['a', 'b', 'c'].map((id) => engine.run('exportPicture', { ...request, id })));
    expect(getDecodedHeaders().filter(({ width }) => width === WATERMARK.width)).toHaveLength(1);
});

test.each([
    ['no stage', {}, 1],
    ['Resize', RESIZE, 0.25],
    ['Resize without the aspect lock', { ...RESIZE, 'resize.lock': false }, 0.5],
    ['Resize with hard edges', { ...RESIZE, 'resize.hardEdges': true }, 1],
    ['Fit to frame', FRAME, 0.25],
    ['Resize after Auto-trim', { ...RESIZE, 'trim.auto': true }, 1],
    ['Fit to frame after Auto-trim', { ...FRAME, 'trim.auto': true }, 1],
])('the decoder gets the largest scale that %s needs', async (name, changes, expected) => {
    const { exportItem, getDecodedHeaders } = setUpEngine();
    await exportItem('a', changes);
    expect(getDecodedHeaders()[0].maxScale).toBe(expected);
});

test('an open item is decoded at full size, since its picture is cached', async () => {
    const { engine, exportItem, getDecodedHeaders } = setUpEngine();
    engine.open('a');
    await exportItem('a', RESIZE);
    expect(getDecodedHeaders()[0].maxScale).toBe(1);
});
