import openFolderSink from './phone/openFolderSink.js';
import openShareSink from './phone/openShareSink.js';
import photos from './photos';
import photosSink from './photosSink.js';

const OPENERS = { photos: () => photosSink(photos), files: openFolderSink, share: openShareSink };

export default {
    kinds: Object.keys(OPENERS),
    open: async (kind, { many = false } = {}) => OPENERS[kind]({ many }),
};
