import createImageEngine from '../../engine/createImageEngine.js';
import limits from '../limits';
import pause from '../phone/pause.js';
import raster from '../raster/raster';
import readBytes from '../readBytes';

// Hermes has no workers, so the engine shares the JavaScript thread in short stretches.
export default createImageEngine({ raster, readBytes, pause, limits });
