// Turns the output of `expo export` into the installable offline app. Part of `npm run build`.
import addHeadTags from './build/addHeadTags.js';
import compressFiles from './build/compressFiles.js';
import generateServiceWorker from './build/generateServiceWorker.js';
import subsetInterfaceFonts from './build/subsetInterfaceFonts.js';

const OUTPUT_DIRECTORY = 'dist';

await addHeadTags(OUTPUT_DIRECTORY);
await subsetInterfaceFonts(OUTPUT_DIRECTORY);
await generateServiceWorker(OUTPUT_DIRECTORY);
await compressFiles(OUTPUT_DIRECTORY);
