export { default as colorAt } from './colorAt.js';
export { default as exportPicture } from './exportPicture.js';
export { default as exportSticker } from './exportSticker.js';
export { default as exportSvg } from './exportSvg.js';
export { default as findTiles } from './findTiles.js';
export { default as inspect } from './inspect.js';
export { default as preview } from './preview.js';
export { default as previewPaths } from './previewPaths.js';
