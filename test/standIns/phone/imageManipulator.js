import { decodeWithSharp, sharpOf } from '../../support/pictures.js';
import { fileAt, storeInCache } from './fileSystem.js';
import { isAndroid, phone } from './phone.js';

/** The contexts and images that have not been released. */
export const unreleased = new Set();

function sharedObject(members) {
    const object = { ...members, release: () => unreleased.delete(object) };
    unreleased.add(object);
    return object;
}

const imageRefOf = (bitmap) =>
    sharedObject({
        async saveAsync({ format, compress }) {
            const image = sharpOf(bitmap);
            if (phone.drawsInWideColor && !isAndroid) image.withIccProfile('p3');
            const options = format === 'png' ? {} : { quality: Math.round(compress * 100) };
            const bytes = await image.toFormat(format, options).toBuffer();
            return { uri: storeInCache('ImageManipulator', `saved.${format}`, bytes) };
        },
    });

export default {
    manipulate(uri) {
        const { bytes } = fileAt(uri);
        let bitmap = decodeWithSharp(Buffer.from(bytes));
        const step = (change) => (value) => {
            bitmap = bitmap.then(async (before) =>
                decodeWithSharp(await change(sharpOf(before), value).png().toBuffer()),
            );
        };
        return sharedObject({
            crop: step((image, { originX, originY, ...size }) =>
                image.extract({ left: originX, top: originY, ...size }),
            ),
            resize: step((image, size) => image.resize({ ...size, fit: 'fill', kernel: 'linear' })),
            flip: step((image, direction) =>
                direction === 'horizontal' ? image.flop() : image.flip(),
            ),
            rotate: step((image, degrees) => image.rotate(degrees)),
            renderAsync: async () => imageRefOf(await bitmap),
        });
    },
};
