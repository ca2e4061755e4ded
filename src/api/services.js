export { default as storage } from '@react-native-async-storage/async-storage';
export { default as destinations } from './destinations';
export { default as engine } from './engine/engine';
export { default as files } from './files';
export { default as incoming } from './incoming';
export { default as limits } from './limits';
export { default as photos } from './photos';
export { default as privateFiles } from './privateFiles';
