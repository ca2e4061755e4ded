import droppedPicks from './dropping/droppedPicks.js';
import { pickOfFile } from './files.web.js';

const carriesFiles = ({ dataTransfer }) => dataTransfer.types.includes('Files');

const readLaunchedFile = async (handle) => ({ ...pickOfFile(await handle.getFile()), handle });

/** Files received without a picker: by drag and drop, paste, or the system's "Open with". */
export default {
    takesDrops: true,

    subscribe({ onHover, onArrive, onError }) {
        const listening = new AbortController();
        const on = (type, listener) =>
            window.addEventListener(type, listener, { signal: listening.signal });

        on('dragover', (event) => {
            if (!carriesFiles(event)) return;
            event.preventDefault();
            onHover(true);
        });
        on('dragleave', ({ relatedTarget }) => relatedTarget || onHover(false));
        on('drop', (event) => {
            if (!carriesFiles(event)) return;
            event.preventDefault();
            onHover(false);
            droppedPicks(event.dataTransfer).then(onArrive, onError);
        });
        on('paste', ({ clipboardData }) =>
            onArrive({ picks: [...clipboardData.files].map(pickOfFile) }),
        );
        window.launchQueue?.setConsumer(({ files }) =>
            Promise.all(files.map(readLaunchedFile)).then((picks) => onArrive({ picks }), onError),
        );
        return () => listening.abort();
    },
};
