import { scaling } from '../geometry.js';
import { sizeAfterResize } from '../layout/sizes.js';
import { isInUse } from '../pipeline.js';
import { withFacts } from '../render/artwork.js';
import { mapScene } from '../render/scene.js';

export default function resize(entering, pipeline) {
    const { width, height } = entering;
    const scene = withFacts(entering, { sizeBeforeResize: { width, height } });
    if (!isInUse(pipeline, 'resize')) return scene;

    const size = sizeAfterResize(scene, pipeline.resize);
    const [across, down] = [size.width / width, size.height / height];
    const layers = scene.layers.map((layer) => ({ ...layer, smooth: !pipeline.resize.hardEdges }));
    const resized = mapScene({ ...scene, layers }, scaling(across, down), size);
    return withFacts(resized, { enlargement: Math.max(across, down) });
}
