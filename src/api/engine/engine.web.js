import times from 'lodash/times.js';
import createEnginePool from '../../engine/createEnginePool.js';
import limits from '../limits';
import createWorkerEngine from './createWorkerEngine.js';

const workers = times(limits.jobsAtOnce, createWorkerEngine);
workers[0].warmUp();

export default {
    ...createEnginePool(workers, limits.workingBytes),
    dismiss: (uri) => URL.revokeObjectURL(uri),
};
