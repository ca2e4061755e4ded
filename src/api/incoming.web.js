import droppedPicks from './dropping/droppedPicks.js';
import { pickOfFile } from './files.web.js';

const carriesFiles = ({ dataTransfer }) => dataTransfer.types.includes('Files');

/** Files that arrive unasked: dropped anywhere on the window, or pasted. */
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
        return () => listening.abort();
    },
};
