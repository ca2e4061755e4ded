// Renders the drawings in artwork/ into assets/. Run it after changing one: npm run assets
import sharp from 'sharp';

const drawing = (name) => sharp(`scripts/artwork/${name}.svg`);

await drawing('mark').toFile('assets/icons/mark.png');
await drawing('mark').flatten({ background: '#E41366' }).toFile('assets/icons/icon.png');
await sharp(await drawing('mark').trim().toBuffer())
    .resize(96)
    .toFile('assets/icons/logo.png');

for (const name of ['checkerboard', 'lemon-before', 'lemon-after']) {
    await drawing(name).png({ palette: true }).toFile(`assets/backgrounds/${name}.png`);
}
for (const name of ['logo', 'character', 'sheet']) {
    await drawing(name)
        .removeAlpha()
        .png({ compressionLevel: 9 })
        .toFile(`assets/samples/${name}.png`);
}
await drawing('product').jpeg({ quality: 92 }).toFile('assets/samples/product.jpg');

const resizeIcon = (size) => sharp('assets/icons/icon.png').resize(size);
const createCornerMask = (size) =>
    Buffer.from(
        `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="22%"/></svg>`,
    );

await resizeIcon(512).toFile('public/icons/maskable-512.png');
for (const size of [192, 512]) {
    await resizeIcon(size)
        .composite([{ input: createCornerMask(size), blend: 'dest-in' }])
        .toFile(`public/icons/icon-${size}.png`);
}
