import {
    BlendMode,
    ClipOp,
    FilterMode,
    MipmapMode,
    Skia,
    TileMode,
} from '@shopify/react-native-skia';
import memoize from 'lodash/memoize.js';
import pause from '../../phone/pause.js';
import { doublingFor } from '../areaAveraging.js';
import { recipeOfDrawing } from './recipes.js';
import shrinkingShader from './shrinkingShader.js';
import { disposing, imageOfBitmap, paintedImage } from './skiaImages.js';
import { drawText } from './skiaText.js';

// Skia draws on the JavaScript thread, so a large picture is drawn a band at a time.
const BAND_PIXELS = 2 ** 21;
const CATMULL_ROM = [0, 0.5];

const fillRect = (canvas, { width, height }, paint) =>
    canvas.drawRect({ x: 0, y: 0, width, height }, paint);

const PAINTERS = {
    picture(canvas, layer, paint, own) {
        const { picture, image, shader, smooth = true, quick, blur, matrix } = layer;
        const [a, b, c, d] = matrix;
        const onlyMoves = matrix.every(Number.isInteger) && Math.abs(a * d - b * c) === 1;
        if (blur) paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(blur, blur, TileMode.Decal)));

        if (shader) {
            paint.setShader(shader);
            fillRect(canvas, picture, paint);
        } else if (!smooth || onlyMoves) {
            canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None, paint);
        } else if (quick || Math.fround(Math.min(Math.hypot(a, b), Math.hypot(c, d))) < 1) {
            canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
        } else {
            canvas.drawImageCubic(image, 0, 0, ...CATMULL_ROM, paint);
        }
    },

    fill: fillRect,

    gradient(canvas, layer, paint, own) {
        const colors = layer.colors.map((color) => Skia.Color(color));
        paint.setShader(
            own(Skia.Shader.MakeLinearGradient(layer.from, layer.to, colors, null, TileMode.Clamp)),
        );
        fillRect(canvas, layer, paint);
    },

    text: drawText,
};

function drawLayer(canvas, layer, own) {
    const [a, b, c, d, e, f] = layer.matrix;
    const paint = own(Skia.Paint());
    if (layer.color) paint.setColor(Skia.Color(layer.color));
    paint.setAlphaf(paint.getAlphaf() * (layer.opacity ?? 1));
    if (layer.atop) paint.setBlendMode(BlendMode.SrcATop);
    canvas.save();
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    PAINTERS[layer.type](canvas, layer, paint, own);
    canvas.restore();
}

/** Filtering straight alpha would let the color of clear pixels bleed into the edge. */
const premultiplied = (bitmap) =>
    paintedImage(bitmap, (canvas) =>
        disposing((own) => canvas.drawImage(imageOfBitmap(bitmap, own), 0, 0)),
    );

/** Gives each picture layer its `image`, and a `shader` where it is drawn much smaller. */
function withImages(layers, own) {
    // The tiles of a watermark share one picture at one scale.
    const imageOf = memoize(
        async (picture) => picture.handle?.image ?? own(await premultiplied(picture)),
    );
    const shaderOf = memoize(async (picture, matrix) =>
        shrinkingShader(await imageOf(picture), matrix, own),
    );

    return Promise.all(
        layers.map(async (layer) => {
            const { picture, matrix, smooth = true } = layer;
            if (!picture) return layer;
            const shader =
                smooth && doublingFor(matrix).includes(2) && (await shaderOf(picture, matrix));
            return { ...layer, shader, image: await imageOf(picture) };
        }),
    );
}

export default async function drawWithSkia(drawing) {
    const { width, height, opaque } = drawing;
    const rows = Math.ceil(BAND_PIXELS / width);
    const image = await disposing(async (own) => {
        const layers = await withImages(drawing.layers, own);
        return paintedImage(drawing, async (canvas) => {
            if (opaque) canvas.clear(Skia.Color('black'));
            for (let y = 0; y < height; y += rows) {
                if (y > 0) await pause();
                canvas.save();
                canvas.clipRect({ x: 0, y, width, height: rows }, ClipOp.Intersect, false);
                layers.forEach((layer) => drawLayer(canvas, layer, own));
                canvas.restore();
            }
        });
    });
    return { width, height, opaque, handle: { image, recipe: recipeOfDrawing(drawing) } };
}
