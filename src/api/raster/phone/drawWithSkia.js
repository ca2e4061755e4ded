import {
    BlendMode,
    ClipOp,
    FilterMode,
    MipmapMode,
    Skia,
    TileMode,
} from '@shopify/react-native-skia';
import pause from '../../phone/pause.js';
import { recipeOfDrawing } from './recipes.js';
import { disposing, imageOfBitmap, paintedImage } from './skiaImages.js';
import { drawText } from './skiaText.js';

// Skia draws on the JavaScript thread, so a large picture is drawn a band at a time.
const BAND_PIXELS = 2 ** 21;
const CATMULL_ROM = [0, 0.5];

const fillRect = (canvas, { width, height }, paint) =>
    canvas.drawRect({ x: 0, y: 0, width, height }, paint);

const PAINTERS = {
    picture(canvas, { image, smooth = true, blur, matrix }, paint, own) {
        const [a, b, c, d] = matrix;
        const scale = Math.min(Math.hypot(a, b), Math.hypot(c, d));
        const onlyMoves = matrix.every(Number.isInteger) && Math.abs(a * d - b * c) === 1;
        if (blur) paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(blur, blur, TileMode.Decal)));

        if (!smooth || onlyMoves) {
            canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None, paint);
        } else if (Math.fround(scale) < 1) {
            canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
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

async function withImages(layers, own) {
    const images = new Map();
    for (const { picture } of layers) {
        if (!picture || images.has(picture)) continue;
        images.set(picture, picture.handle?.image ?? own(await premultiplied(picture)));
    }
    return layers.map((layer) => ({ ...layer, image: images.get(layer.picture) }));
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
