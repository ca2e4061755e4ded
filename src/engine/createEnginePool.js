import minBy from 'lodash/minBy.js';
import pull from 'lodash/pull.js';
import sortBy from 'lodash/sortBy.js';
import KisscutError from './KisscutError.js';

// A job holds about four copies of its picture at its peak.
const WORKING_BYTES_A_PIXEL = 16;
// Starting and warming up an engine takes longer than this many jobs of a closed item take to stop.
const COLD_START_JOB_COUNT = 4;

const getLoad = ({ isStarted, jobs }) => (isStarted ? jobs : COLD_START_JOB_COUNT);

/**
 * Several engines as one. An open item stays with the engine that has its cache; any other job
 * waits for an idle engine and for room in the memory budget.
 */
export default function createEnginePool(engines, budgetBytes) {
    const lanes = engines.map((engine) => ({ engine, jobs: 0, openIds: new Set() }));
    const waiting = [];
    let bytesInUse = 0;

    const homeOf = (id) => lanes.find(({ openIds }) => openIds.has(id));

    async function runOn(lane, bytes, ...job) {
        lane.isStarted = true;
        lane.jobs++;
        bytesInUse += bytes;
        try {
            return await lane.engine.run(...job);
        } finally {
            lane.jobs--;
            bytesInUse -= bytes;
            startWaiting();
        }
    }

    function startWaiting() {
        const next = waiting.find(({ canWait }) => !canWait) ?? waiting[0];
        if (!next || (bytesInUse > 0 && bytesInUse + next.bytes > budgetBytes)) return;
        const idle = lanes.filter(({ jobs }) => jobs === 0);
        const [lane] = sortBy(idle, ({ openIds }) => openIds.size);
        // A thumbnail never gets ahead of the picture that is being edited.
        if (!lane || (next.canWait && lane.openIds.size > 0)) return;
        pull(waiting, next);
        next.start(lane);
        startWaiting();
    }

    function runWhenFree(name, request, options) {
        const { signal } = options;
        return new Promise((resolve, reject) => {
            const bytes = (request.pixels ?? 0) * WORKING_BYTES_A_PIXEL;
            const turn = { bytes, canWait: request.canWait, start };
            function start(lane) {
                signal?.removeEventListener('abort', giveUp);
                resolve(runOn(lane, bytes, name, request, options));
            }
            function giveUp() {
                pull(waiting, turn);
                reject(new KisscutError('canceled'));
                startWaiting();
            }
            if (signal?.aborted) return giveUp();
            signal?.addEventListener('abort', giveUp);
            waiting.push(turn);
            startWaiting();
        });
    }

    return {
        run(name, request, options = {}) {
            const home = homeOf(request.id);
            return home
                ? runOn(home, 0, name, request, options)
                : runWhenFree(name, request, options);
        },
        open(id) {
            const lane = homeOf(id) ?? minBy(lanes, getLoad);
            lane.openIds.add(id);
            lane.engine.open(id);
        },
        close(id) {
            const lane = homeOf(id);
            lane?.openIds.delete(id);
            lane?.engine.close(id);
            startWaiting();
        },
    };
}
