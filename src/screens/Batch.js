import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import BatchButtons from '../components/batch/BatchButtons.js';
import BatchFrame from '../components/batch/BatchFrame.js';
import BatchOptions from '../components/batch/BatchOptions.js';
import BatchProgress from '../components/batch/BatchProgress.js';
import BatchSummary from '../components/batch/BatchSummary.js';
import ResultGrid from '../components/batch/ResultGrid.js';
import useTouchUp from '../components/batch/useTouchUp.js';
import Deferred from '../components/Deferred.js';
import FlattenWarning from '../components/save/FlattenWarning.js';
import { exampleName } from '../state/batch/namePattern.js';
import useBatchEntries from '../state/batch/useBatchEntries.js';
import useBatchOutput from '../state/batch/useBatchOutput.js';
import useBatchSave from '../state/batch/useBatchSave.js';
import { useSaving } from '../state/SavingContext.js';

export default function Batch({ navigation }) {
    const { t } = useTranslation();
    const { destination } = useSaving();
    const [output, changeOutput] = useBatchOutput();
    const { progress, answerFlatten, summary, failures, ...batch } = useBatchSave();
    const isSaving = Boolean(progress);
    // Behind the summary, reviews would slow down the browser's download of the ZIP.
    const entries = useBatchEntries(failures, isSaving || Boolean(summary));
    const openTouchUp = useTouchUp(batch.isRunning);
    const isFocused = useIsFocused();

    // Removing items during a touch-up can leave only a split sheet in the queue.
    const isEmpty = entries.length === 0;
    useEffect(() => {
        if (isEmpty && isFocused && navigation.canGoBack()) navigation.goBack();
    }, [navigation, isEmpty, isFocused]);
    if (isEmpty) return null;

    const example = exampleName(output, entries);
    const save = (chosen) => batch.save(chosen, output, destination.kind);

    const gist = [
        t(`formats.${output.format}`),
        t(`save.destinations.${destination.kind}`),
        example,
    ];

    return (
        <>
            <BatchFrame
                options={
                    <Deferred>
                        <BatchOptions output={output} example={example} onChange={changeOutput} />
                    </Deferred>
                }
                gist={gist.join(' · ')}
                isLocked={isSaving}
                actions={
                    isSaving ? (
                        <BatchProgress progress={progress} onCancel={batch.cancel} />
                    ) : (
                        <BatchButtons items={entries.map(({ item }) => item)} onSave={save} />
                    )
                }
            >
                <ResultGrid
                    entries={entries}
                    isLocked={isSaving}
                    onOpen={openTouchUp}
                    onSave={save}
                />
            </BatchFrame>
            {answerFlatten && (
                <FlattenWarning
                    onCancel={() => answerFlatten(false)}
                    onContinue={() => answerFlatten(true)}
                />
            )}
            {summary && (
                <BatchSummary
                    summary={summary}
                    entries={entries}
                    onRetry={save}
                    onClose={batch.closeSummary}
                />
            )}
        </>
    );
}
