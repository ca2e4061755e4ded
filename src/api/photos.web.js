import files from './files';

// A browser reaches the photo library, where there is one, through its file chooser.
export default {
    canSave: false,
    pick: files.pickPictures,
};
