import ExifReader from 'exifreader';
import { bitmapOf, sharpOf } from './pictures.js';

/** What a new file must never hold, in the form that it has in `cameraFile`. */
export const PRIVATE_TEXTS = ['SERIAL-4711', 'Lisbon', '38,43.2N', 'OLDTHUMBNAIL'];

export const xmpOf = (attributes, elements = '') =>
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description ${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;

/** Grain that no encoder packs well, the same on every run. */
export const grain = (width, height, alphaAt = () => 255) =>
    bitmapOf(width, height, (x, y) => {
        const noise = Math.floor(Math.abs(Math.sin(x * 12.9898 + y * 78.233)) * 2 ** 30);
        return [noise & 255, (noise >> 8) & 255, (noise >> 16) & 255, alphaAt(x, y)];
    });

/** A photo with all that a camera adds. Stored on its side, it is 32×48 with red above blue. */
export const cameraFile = (format) =>
    sharpOf(bitmapOf(48, 32, (x) => (x < 24 ? [200, 60, 60] : [60, 60, 200])))
        .removeAlpha()
        .withMetadata({ orientation: 6, density: 300 })
        .withIccProfile('p3')
        .withExif({
            IFD0: { Artist: 'The Studio', Copyright: '2024 The Studio', Make: 'Pinhole' },
            IFD2: { DateTimeOriginal: '2024:05:06 07:08:09', BodySerialNumber: 'SERIAL-4711' },
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 12/1' },
        })
        .withXmp(
            xmpOf(
                'tiff:Orientation="6" photoshop:City="Lisbon" exif:GPSLatitude="38,43.2N"',
                '<xmp:Thumbnails><rdf:Alt><rdf:li>OLDTHUMBNAIL</rdf:li></rdf:Alt></xmp:Thumbnails>',
            ),
        )
        .toFormat(format, { compression: 'lzw' })
        .toBuffer();

/** A file's metadata by group, as an independent reader sees it. */
export const tagsOf = (bytes) =>
    ExifReader.load(Buffer.from(bytes), { expanded: true, excludeTags: { xmp: true } });

export const textsIn = (bytes, texts) => texts.filter((text) => Buffer.from(bytes).includes(text));
