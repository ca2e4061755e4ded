const TIMERS_TURN_MS = 60;
let timersRanAt = 0;

/**
 * Lets touches and renders go first. An idle callback resumes at once if there are none, where a
 * timer waits for the next frame; but on iOS an unbroken chain of them keeps timers from firing.
 */
export default async function pause() {
    if (Date.now() - timersRanAt < TIMERS_TURN_MS) {
        await new Promise((resume) => requestIdleCallback(resume));
    } else {
        await new Promise((resume) => setTimeout(resume, 0));
        timersRanAt = Date.now();
    }
}
