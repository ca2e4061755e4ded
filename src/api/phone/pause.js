/** Lets touches and renders go first. A timer would wait for the next frame even if none came. */
export default function pause() {
    return new Promise((resume) => requestIdleCallback(resume));
}
