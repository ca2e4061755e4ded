import { shareAsync } from 'expo-sharing';
import { Zip, ZipPassThrough } from 'fflate';
import { createFreeNames } from '../../engine/formats/fileNames.js';
import explainWriteFailure from './explainWriteFailure.js';
import { discard, filledScratchFile, scratchFile } from './scratch.js';

// A shared file stays until the next launch: the other app may read it after the sheet has closed.

const shareEach = {
    // Neither system tells whether the sheet was used or dismissed.
    isUnconfirmed: true,
    async write({ name, bytes, type }) {
        const uri = await filledScratchFile(name, (file) => file.write(bytes)).catch(
            explainWriteFailure,
        );
        await shareAsync(uri, { mimeType: type });
        return name;
    },
    async close() {},
};

/** The share sheet takes one file, so several go as one ZIP that grows on disk. */
function shareAsZip() {
    const archive = scratchFile('Kisscut.zip');
    const freeName = createFreeNames();
    let failure = null;
    const zip = new Zip((error, chunk) => archive.write(chunk, { append: true }));

    /** After a write that stopped midway, the archive is of no use. */
    function append(step) {
        try {
            if (!failure) step();
        } catch (error) {
            failure = error;
        }
        if (failure) explainWriteFailure(failure);
    }

    return {
        handsOverAtClose: true,
        discard: () => discard(archive),
        async write({ name, bytes }) {
            const entry = new ZipPassThrough(freeName(name));
            append(() => {
                zip.add(entry);
                entry.push(bytes, true);
            });
            return entry.filename;
        },
        async close() {
            if (!archive.exists) return;
            append(() => zip.end());
            await shareAsync(archive.uri, { mimeType: 'application/zip' });
        },
    };
}

export default function openShareSink({ many }) {
    return many ? shareAsZip() : shareEach;
}
