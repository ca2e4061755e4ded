import { Mock } from '@shopify/react-native-skia/lib/module/mock';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

// Skia itself, through CanvasKit. Where the library's web bindings are kinder than its native
// ones, they are made to do as the C++ does.

const { CanvasKit } = globalThis;
const library = Mock(CanvasKit);
const { Skia, JsiSkImage } = library;

const layoutOf = (width, height) => ({
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
});

Skia.Surface.Make = (width, height) => {
    const layout = layoutOf(width, height);
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
    pixels.toTypedArray().fill(0);
    const surface = new JsiSkSurface(
        CanvasKit,
        CanvasKit.MakeRasterDirectSurface(layout, pixels, width * 4),
    );
    surface.dispose = () => {
        surface.ref.delete();
        CanvasKit.Free(pixels);
    };
    return surface;
};

// CanvasKit converts everything to sRGB. On a phone a file's values arrive as they are.
const decode = CanvasKit.MakeImageFromEncoded;
CanvasKit.MakeImageFromEncoded = function decodeUnconverted(bytes) {
    const image = decode(bytes);
    if (!image) return null;
    const layout = layoutOf(image.width(), image.height());
    const pixels = image.readPixels(0, 0, { ...layout, colorSpace: image.getColorSpace() });
    image.delete();
    // A file with a valid header and undecodable pixels gives an image that draws nothing.
    const rowBytes = layout.width * 4;
    return CanvasKit.MakeImage(
        layout,
        pixels ?? new Uint8Array(rowBytes * layout.height),
        rowBytes,
    );
};

const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
Skia.Data.fromBytes = ({ buffer }) => fromBytes(new Uint8Array(buffer).slice());

// CanvasKit does not know an array from Jest's sandbox for one.
const { MakeLinearGradient } = CanvasKit.Shader;
CanvasKit.Shader.MakeLinearGradient = (from, to, colors, ...rest) =>
    MakeLinearGradient(from, to, Float32Array.from(colors.flatMap((color) => [...color])), ...rest);

/** The images that have not been disposed of. */
export const liveImages = new Set();

for (const [owner, name] of [
    [Skia.Image, 'MakeImage'],
    [Skia.Image, 'MakeImageFromEncoded'],
    [JsiSkSurface.prototype, 'makeImageSnapshot'],
]) {
    const make = owner[name];
    owner[name] = function (...input) {
        const image = make.apply(this, input);
        if (image) liveImages.add(image);
        return image;
    };
}

JsiSkImage.prototype.dispose = function () {
    liveImages.delete(this);
    this.ref.delete();
};

export default library;
