import { makeZip } from 'client-zip';

// More than an entry's headers, its name twice over and the archive's last records can take.
const ROOM_FOR_HEADERS = 1024;

// In a private window, Chromium runs out of room without throwing.
function checkSize(actual, wanted) {
    if (actual !== wanted) throw new DOMException('The file is cut short', 'QuotaExceededError');
}

/** Writes a ZIP (past 4 GB, a ZIP64) into a FileSystemSyncAccessHandle as its entries come. */
export default function createZipWriter(file) {
    const { readable, writable } = new TransformStream();
    const [reader, entries] = [readable.getReader(), writable.getWriter()];
    let length = 0;
    let reserved = 0;

    const zip = makeZip({ [Symbol.asyncIterator]: () => ({ next: () => reader.read() }) });
    const written = zip.pipeTo(
        new WritableStream({
            write(chunk) {
                checkSize(file.write(chunk, { at: length }), chunk.length);
                length += chunk.length;
            },
        }),
    );

    return {
        /** Takes the room first, so that a full disk refuses one entry and spoils no other. */
        async add(name, bytes) {
            const needed = reserved + bytes.length + ROOM_FOR_HEADERS;
            file.truncate(needed);
            checkSize(file.getSize(), needed);
            reserved = needed;
            await Promise.race([entries.write({ name, input: bytes }), written]);
        },
        async finish() {
            await Promise.all([entries.close(), written]);
            file.truncate(length);
            file.close();
        },
    };
}
