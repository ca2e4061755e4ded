import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileToWrite } from '../../engine/formats/fileNames.js';
import { useNotify, useReportError } from '../NoticeContext.js';
import { useQueueStore } from '../QueueContext.js';
import { useSaving } from '../SavingContext.js';
import { useServices } from '../ServicesContext.js';
import { useSettings } from '../SettingsContext.js';
import useItemJobs from '../useItemJobs.js';
import useQueueActions from '../useQueueActions.js';
import getOverwriteOutput from './getOverwriteOutput.js';
import useExportAhead from './useExportAhead.js';
import useOverwrite from './useOverwrite.js';
import useSaveAttempt from './useSaveAttempt.js';

// A directory sink stays open and is reused by subsequent saves.
const isDirectorySink = (sink) => 'folderName' in sink;

const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));

/** The ways to save one item as `output` under the base name `nameOf(size)`, and their state. */
export default function useSaveActions(item, { output, nameOf, onSaved }) {
    const { clipboard, destinations, limits } = useServices();
    const { defaultQuality } = useSettings().settings;
    const { destination, chooseDestination } = useSaving();
    const { dispatch } = useQueueStore();
    const { finishIfDone } = useQueueActions();
    const { t } = useTranslation();
    const notify = useNotify();
    const report = useReportError();
    const runJob = useItemJobs();
    const prepareOverwrite = useOverwrite();
    const ahead = useExportAhead(item, output);
    const { attempt, failure, ...state } = useSaveAttempt();
    const [overwriteProgress, setOverwriteProgress] = useState(null);

    /** Writing the file, showing the next item and leaving the screen are too much for one task. */
    async function finish(savedName) {
        await waitForNextTask();
        dispatch({ type: 'saved', id: item.id });
        await waitForNextTask();
        notify({ text: t('save.saved', { name: savedName }), tone: 'success', topic: 'saved' });
        onSaved();
        finishIfDone();
    }

    async function openDestination(kind) {
        const sink = await destinations.open(kind);
        if (sink) chooseDestination({ kind, folder: isDirectorySink(sink) ? sink : null });
        return sink;
    }

    const saveNewFile = (openSink) =>
        attempt(async ({ approved }) => {
            const sink = await openSink();
            if (!sink) return;
            const result = await approved(ahead.exported());
            const savedName = await sink.write(fileToWrite(nameOf(result), result));
            if (!isDirectorySink(sink)) await sink.close();
            if (result.format !== output.format) {
                notify({ text: t('save.fallback', { format: t(`formats.${output.format}`) }) });
            }
            // A share sheet never tells whether it was dismissed, so the item stays unsaved.
            if (!sink.isUnconfirmed) await finish(savedName);
        });

    const saveOverOriginal = () =>
        attempt(async ({ signal, approved }) => {
            setOverwriteProgress(0);
            const replace = await prepareOverwrite(item);
            if (!replace) return;
            const request = {
                output: getOverwriteOutput(item.file, output, { limits, defaultQuality }),
                overOriginal: true,
            };
            const onProgress = (progress) => signal.aborted || setOverwriteProgress(progress);
            const exporting = runJob('exportPicture', item.id, request, { signal, onProgress });
            await replace((await approved(exporting)).bytes);
            await finish(item.name);
        }).finally(() => setOverwriteProgress(null));

    function copy() {
        const exporting =
            output.format === 'png' && output.maxKb === null
                ? ahead.exported()
                : runJob('exportPicture', item.id, { output: { format: 'png' } });
        return clipboard
            .copyPicture(exporting.then(({ bytes }) => bytes))
            .then(() => notify({ text: t('save.copied'), tone: 'success' }), report);
    }

    const filesKind = destinations.kinds.find((kind) => kind !== 'photos');
    return {
        ...state,
        result: ahead.result,
        size: ahead.size,
        failure: failure ?? ahead.error,
        isOverwriting: overwriteProgress !== null,
        progress: overwriteProgress ?? ahead.progress,
        saveAs: () => saveNewFile(() => destination.folder ?? openDestination(destination.kind)),
        saveAsNewPhoto: () => saveNewFile(() => destinations.open('photos')),
        saveToFiles: () => saveNewFile(() => openDestination(filesKind)),
        changeFolder: () => openDestination(destination.kind).catch(report),
        saveOverOriginal,
        copy,
    };
}
