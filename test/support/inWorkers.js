/** Runs a function in each of a page's workers, to break something there. */
export default function inWorkers(page, change) {
    return Promise.all(page.workers().map((worker) => worker.evaluate(change)));
}
