import openPicture from '../formats/openPicture.js';

/** What a file holds: `{ width, height }` as it is seen. */
export default async function inspect({ source }, job) {
    return (await openPicture(source, job)).file;
}
