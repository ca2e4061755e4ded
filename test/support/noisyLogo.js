import { createBitmap } from '../../src/engine/bitmap.js';

// In shares of the picture's height: a ring, two discs that overlap it, and a dot apart.
const SHAPES = [
    { x: 0.6, y: 0.5, radius: 0.33, hole: 0.12, color: [250, 200, 40] },
    { x: 0.9, y: 0.3, radius: 0.17, color: [220, 40, 90] },
    { x: 0.36, y: 0.72, radius: 0.14, color: [255, 255, 255] },
    { x: 1.2, y: 0.8, radius: 0.05, color: [30, 30, 30] },
];
const BACKGROUND = [70, 130, 220];

function drawShape({ width, height, data }, { x, y, radius, hole = -1, color }) {
    const reach = Math.ceil(radius * height) + 1;
    for (let dy = -reach; dy <= reach; dy++) {
        let at = ((Math.round(y * height) + dy) * width + Math.round(x * height) - reach) * 4;
        for (let dx = -reach; dx <= reach; dx++, at += 4) {
            const distance = Math.sqrt(dx * dx + dy * dy);
            const cover = Math.min(1, radius * height - distance, distance - hole * height);
            for (let channel = 0; cover > 0 && channel < 3; channel++) {
                data[at + channel] += (color[channel] - data[at + channel]) * cover;
            }
        }
    }
}

/** Smooth shapes on a noisy blue, 4:3, made with no library so that any runtime can. */
export default function noisyLogo(height) {
    const bitmap = createBitmap((height * 4) / 3, height);
    const stride = bitmap.width * 4;
    let seed = 1;
    const random = () => (seed = (seed * 48271) % 2147483647);
    const noise = Uint8ClampedArray.from({ length: stride * 2 }, (_, at) =>
        at % 4 === 3 ? 255 : BACKGROUND[at % 4] + (random() % 7) - 3,
    );
    for (let y = 0; y < height; y++) {
        const start = (random() % bitmap.width) * 4;
        bitmap.data.set(noise.subarray(start, start + stride), y * stride);
    }
    SHAPES.forEach((shape) => drawShape(bitmap, shape));
    return { ...bitmap, opaque: true };
}
