import { createNodeEngine, NODE_LIMITS, requestFor } from '../support/nodeEngine.js';
import nodeRaster from '../standIns/nodeRaster.js';
import { bitmapOf } from '../support/pictures.js';

test("a search for tiles does not evict the preview's stage results from a full cache", async () => {
    const draw = jest.fn(nodeRaster.draw);
    const engine = createNodeEngine({
        raster: { ...nodeRaster, draw },
        limits: { ...NODE_LIMITS, cacheBytes: 0 },
    });
    const frame = { 'frame.on': true, 'frame.w': 20, 'frame.h': 20, 'frame.fillPct': 100 };
    const request = await requestFor(
        bitmapOf(40, 40, () => [200, 30, 90]),
        frame,
    );
    engine.open(request.id);
    await engine.run('preview', { ...request, box: { width: 20, height: 20 } });
    await engine.run('findTiles', request);

    draw.mockClear();
    await engine.run('exportPicture', { ...request, output: { format: 'png' } });
    expect(draw).not.toHaveBeenCalled();
});
