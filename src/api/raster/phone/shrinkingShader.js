import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { chain, scaling } from '../../../engine/geometry.js';
import { doublingFor } from '../areaAveraging.js';
import { paintedImage } from './skiaImages.js';

const meanOfFour = Skia.RuntimeEffect.Make(`
    uniform shader image;
    uniform float2 halvedBy;
    uniform float2 reach;

    half4 at(float2 point) { return image.eval(point / halvedBy); }

    half4 main(float2 point) {
        float2 across = float2(reach.x, -reach.y);
        return (at(point + reach) + at(point - reach) + at(point + across) + at(point - across)) / 4;
    }`);

const interpolated = (image) =>
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None);

function halved(image, [byX, byY], own) {
    const size = { width: Math.ceil(image.width() / byX), height: Math.ceil(image.height() / byY) };
    const paint = own(Skia.Paint());
    paint.setShader(own(interpolated(image)));
    return paintedImage(size, (canvas) => {
        canvas.scale(1 / byX, 1 / byY);
        canvas.drawPaint(paint);
    });
}

/** Shrinks an image by a matrix as the desktop does: by halves, then over each pixel's area. */
export default async function shrinkingShader(image, matrix, own, halvedBy = [1, 1]) {
    const next = doublingFor(chain(scaling(2), scaling(...halvedBy), matrix));
    if (next.includes(2)) {
        const inAll = halvedBy.map((by, axis) => by * next[axis]);
        return shrinkingShader(own(await halved(image, next, own)), matrix, own, inAll);
    }
    const [a, b, c, d] = matrix;
    const scales = [Math.hypot(a, b), Math.hypot(c, d)];
    const reach = doublingFor(matrix).map((samples, axis) => (samples - 1) / 4 / scales[axis]);
    return own(
        meanOfFour.makeShaderWithChildren([...halvedBy, ...reach], [own(interpolated(image))]),
    );
}
