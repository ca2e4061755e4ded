import KisscutError from '../engine/KisscutError.js';
import { formatOfName } from '../engine/formats/fileNames.js';
import { PICTURE_FORMATS } from '../engine/settings.js';

/** A photo library as a destination. */
export default function photosSink(photos) {
    return {
        async write(file) {
            if (!PICTURE_FORMATS.includes(formatOfName(file.name))) {
                throw new KisscutError('notAPhoto');
            }
            await photos.save(file);
            return file.name;
        },
        async close() {},
    };
}
