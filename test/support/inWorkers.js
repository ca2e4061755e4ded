/**
 * Runs a function in each of a page's engine workers, to break something there. The ZIP worker is
 * left out, because it can terminate during the call.
 */
export default function inWorkers(page, change) {
    const engineWorkers = page.workers().filter((worker) => worker.url().includes('engineWorker'));
    return Promise.all(engineWorkers.map((worker) => worker.evaluate(change)));
}
