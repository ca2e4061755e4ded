import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { withScratchFile } from '../../phone/scratch.js';

/** A file as the system opens it, changes it by `addSteps(context)` and saves it, off this thread. */
export default function manipulate(bytes, { format, quality = 100 }, addSteps) {
    return withScratchFile({ name: 'picture', bytes }, async ({ uri }) => {
        const context = ImageManipulator.manipulate(uri);
        let image, saved;
        try {
            addSteps?.(context);
            image = await context.renderAsync();
            saved = new File((await image.saveAsync({ format, compress: quality / 100 })).uri);
            return await saved.bytes();
        } finally {
            context.release();
            image?.release();
            saved?.delete();
        }
    });
}
