/** The longest side, in pixels, of anything that Kisscut makes. */
export const MAX_SIDE = 16384;

export const TYPEFACES = [
    'dm-sans',
    'rubik',
    'montserrat',
    'oswald',
    'playfair-display',
    'caveat',
    'pacifico',
];
export const PICTURE_FORMATS = ['png', 'jpeg', 'tiff', 'heic', 'webp'];

const WHITE = '#FFFFFFFF';
const BLACK = '#000000FF';

const toggle = (initial = false) => ({ type: 'toggle', initial });
const number = (initial, min, max, step = 1) => ({ type: 'number', initial, min, max, step });
const choice = (options, initial = options[0]) => ({ type: 'choice', initial, options });
const color = (initial) => ({ type: 'color', initial });
const text = (initial, maxLength) => ({ type: 'text', initial, maxLength });
const gridCell = (initial) => number(initial, 0, 8);
const optional = (type) => ({ type, initial: null });
const ofOnePicture = (setting) => ({ ...setting, ofOnePicture: true });

const textBand = (name, size) => ({
    [`text.${name}.text`]: text('', 500),
    [`text.${name}.font`]: choice(TYPEFACES),
    [`text.${name}.size`]: number(size, 8, 600),
    [`text.${name}.color`]: color(BLACK),
    [`text.${name}.align`]: choice(['left', 'center', 'right'], 'center'),
});

/**
 * Every setting of a pipeline by its path, with its default and range. A setting whose default is
 * null may be null. Presets and "Apply to all" never carry one that is `ofOnePicture`.
 *
 * Rectangles `{ x, y, width, height }` and strokes `{ points, radius, erase, remove }` are in
 * pixels of the picture as it was opened, so they stay on the artwork when it turns.
 */
export const SETTINGS = {
    'transform.rot90': number(0, 0, 3),
    'transform.flipH': toggle(),
    'transform.flipV': toggle(),
    'transform.angle': ofOnePicture(number(0, -45, 45, 0.1)),
    'transform.keepWhole': toggle(),
    'transform.crop': ofOnePicture(optional('rect')),

    'bg.mode': choice(['off', 'auto', 'subject', 'box']),
    'bg.tolerance': number(10, 0, 100),
    'bg.detectedColor': ofOnePicture(color(null)),
    'bg.protectMask': ofOnePicture({ type: 'strokes', initial: [] }),
    'bg.box': ofOnePicture(optional('rect')),
    'bg.keepEnclosed': toggle(),
    'bg.removeSpecks': toggle(),
    'bg.edgeShift': number(0, -20, 20),
    'bg.edgeSoften': number(0, 0, 20),

    'trim.auto': toggle(),
    'trim.tolerance': number(10, 0, 100),

    'stylize.outline.on': toggle(),
    'stylize.outline.width': number(12, 1, 50),
    'stylize.outline.color': color(WHITE),
    'stylize.outline.fillHoles': toggle(),
    'stylize.shadow.on': toggle(),
    'stylize.shadow.blur': number(20, 0, 50),
    'stylize.shadow.dx': number(0, -100, 100),
    'stylize.shadow.dy': number(8, -100, 100),
    'stylize.shadow.opacity': number(40, 0, 100),
    'stylize.shadow.color': color(BLACK),
    'stylize.corners.on': toggle(),
    'stylize.corners.radius': number(10, 0, 50),

    'backdrop.margin.t': number(0, 0, 2000),
    'backdrop.margin.r': number(0, 0, 2000),
    'backdrop.margin.b': number(0, 0, 2000),
    'backdrop.margin.l': number(0, 0, 2000),
    'backdrop.fill': choice(['none', 'color', 'gradient', 'image']),
    'backdrop.color': color(WHITE),
    'backdrop.gradient.c1': color('#94FEECFF'),
    'backdrop.gradient.c2': color('#E41366FF'),
    'backdrop.gradient.angle': number(180, 0, 360),
    'backdrop.imageUri': optional('picture'),
    'backdrop.blur.on': toggle(),
    'backdrop.blur.radius': number(30, 0, 100),

    ...textBand('title', 72),
    ...textBand('caption', 48),
    'text.watermark.kind': choice(['text', 'image']),
    'text.watermark.text': text('', 200),
    'text.watermark.imageUri': optional('picture'),
    'text.watermark.sizePct': number(25, 1, 100),
    'text.watermark.margin': number(24, 0, 1000),
    'text.watermark.position': gridCell(8),
    'text.watermark.opacity': number(60, 0, 100),
    'text.watermark.font': choice(TYPEFACES),
    'text.watermark.color': color('#808080FF'),
    'text.watermark.outlined': toggle(),
    'text.watermark.tiled': toggle(),

    'resize.on': toggle(),
    'resize.w': number(1000, 1, MAX_SIDE),
    'resize.h': number(1000, 1, MAX_SIDE),
    'resize.lock': toggle(true),
    'resize.hardEdges': toggle(),

    'canvas.on': toggle(),
    'canvas.origin': gridCell(4),
    'canvas.mode': choice(['abs', 'rel'], 'rel'),
    'canvas.w': number(100, 1, MAX_SIDE, 0.1),
    'canvas.h': number(100, 1, MAX_SIDE, 0.1),
    'canvas.ratio': optional('ratio'),

    'frame.on': toggle(),
    'frame.w': number(2000, 1, MAX_SIDE),
    'frame.h': number(2000, 1, MAX_SIDE),
    'frame.fillPct': number(85, 1, 100),

    'vectorize.mode': choice(['silhouette', 'colors'], 'colors'),
    'vectorize.colors': number(8, 2, 16),
    'vectorize.smoothing': number(30, 0, 100),
    'vectorize.cutLine.on': toggle(),
    'vectorize.cutLine.offsetMm': number(2, 0, 20, 0.01),
    'vectorize.cutLine.widthMm': number(null, 5, 2000, 0.01),
    'vectorize.cutLine.unit': choice(['mm', 'in']),
    'vectorize.cutLine.spotName': text('CutContour', 40),

    'split.by': ofOnePicture(choice(['gaps', 'shape'], null)),
    'split.leastGap': ofOnePicture(number(8, 1, 200)),
    'split.joinDistance': ofOnePicture(number(0, 0, 200)),
    'split.piece': ofOnePicture(optional('piece')),
    // The changes that made the picture a tile of a sheet.
    'split.tile': ofOnePicture(optional('changes')),

    'output.format': choice([...PICTURE_FORMATS, 'svg'], null),
    'output.quality': number(null, 1, 100),
    'output.maxKb': number(null, 1, 1_000_000),
    'output.dpi': number(null, 1, 9600),
    'output.namePattern': text('{name}', 120),
};
