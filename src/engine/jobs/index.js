export { default as exportPicture } from './exportPicture.js';
export { default as inspect } from './inspect.js';
export { default as preview } from './preview.js';
