import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { baseName, fileToWrite } from '../../engine/formats/fileNames.js';
import { useNotify, useReportError } from '../../state/NoticeContext.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import { useServices } from '../../state/ServicesContext.js';
import useItemJobs from '../../state/useItemJobs.js';

/** The ways that the open item's paths leave the app. None of them advances the queue. */
export default function useVectorExport() {
    const { t } = useTranslation();
    const { destinations, clipboard } = useServices();
    const runJob = useItemJobs();
    const notify = useNotify();
    const report = useReportError();
    const id = useCurrentItem((item) => item.id);
    const name = useCurrentItem((item) => item.name);
    const [isBusy, setBusy] = useState(false);

    async function attempt(work) {
        setBusy(true);
        await work().catch(report);
        setBusy(false);
    }

    async function handOver(job, request) {
        const file = fileToWrite(baseName(name), await runJob(job, id, request));
        const canShare = destinations.kinds.includes('share');
        const sink = await destinations.open(canShare ? 'share' : 'downloads');
        const saved = await sink.write(file);
        await sink.close();
        if (!sink.isUnconfirmed)
            notify({ text: t('save.saved', { name: saved }), tone: 'success' });
    }

    async function copy() {
        const text = runJob('exportSvg', id).then(({ bytes }) => new TextDecoder().decode(bytes));
        await clipboard.copyText(text);
        notify({ text: t('vectorize.copied'), tone: 'success' });
    }

    return {
        isBusy,
        exportSvg: () => attempt(() => handOver('exportSvg')),
        exportPdf: () => attempt(() => handOver('exportSticker', { format: 'pdf' })),
        copySvg: () => attempt(copy),
    };
}
