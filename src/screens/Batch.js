import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import BatchButtons from '../components/batch/BatchButtons.js';
import BatchFrame from '../components/batch/BatchFrame.js';
import BatchProgress from '../components/batch/BatchProgress.js';
import BatchSummary from '../components/batch/BatchSummary.js';
import NamePatternField from '../components/batch/NamePatternField.js';
import ResultGrid from '../components/batch/ResultGrid.js';
import useTouchUp from '../components/batch/useTouchUp.js';
import DestinationField from '../components/save/DestinationField.js';
import FlattenWarning from '../components/save/FlattenWarning.js';
import OutputFields from '../components/save/OutputFields.js';
import { SETTINGS } from '../engine/settings.js';
import { createBatchEntries } from '../state/batch/batchEntries.js';
import { exampleName } from '../state/batch/namePattern.js';
import useBatchItems from '../state/batch/useBatchItems.js';
import useBatchOutput from '../state/batch/useBatchOutput.js';
import useBatchSave from '../state/batch/useBatchSave.js';
import { useReviewer, useReviews } from '../state/ReviewsContext.js';
import { useSaving } from '../state/SavingContext.js';

const FORMATS = SETTINGS['output.format'].options;

export default function Batch({ navigation }) {
    const { t } = useTranslation();
    const { destination, chooseDestination } = useSaving();
    const [output, changeOutput] = useBatchOutput();
    const reviewer = useReviewer();
    const reviews = useReviews();
    const { progress, answerFlatten, summary, failures, ...batch } = useBatchSave();
    const isSaving = Boolean(progress);
    const items = useBatchItems(isSaving);
    const openTouchUp = useTouchUp(batch.isRunning);
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isFocused) reviewer.setScope(isSaving ? 'none' : 'all');
    }, [reviewer, isFocused, isSaving]);

    useEffect(() => {
        if (isFocused) return () => reviewer.setScope('visible');
    }, [reviewer, isFocused]);

    // Removing items during a touch-up can leave only a split sheet in the queue.
    const isEmpty = items.length === 0;
    useEffect(() => {
        if (isEmpty && isFocused && navigation.canGoBack()) navigation.goBack();
    }, [navigation, isEmpty, isFocused]);
    if (isEmpty) return null;

    const entries = createBatchEntries(items, reviews, failures);
    const example = exampleName(output, entries);
    const save = (chosen) => batch.save(chosen, output, destination.kind);

    const options = (
        <>
            <OutputFields output={output} formats={FORMATS} onChange={changeOutput} />
            <DestinationField
                value={destination.kind}
                onChange={(kind) => chooseDestination({ kind })}
            />
            <NamePatternField
                value={output.namePattern}
                example={example}
                onChange={(namePattern) => changeOutput({ namePattern })}
            />
        </>
    );
    const gist = [
        t(`formats.${output.format}`),
        t(`save.destinations.${destination.kind}`),
        example,
    ];

    return (
        <>
            <BatchFrame
                options={options}
                gist={gist.join(' · ')}
                isLocked={isSaving}
                actions={
                    isSaving ? (
                        <BatchProgress progress={progress} onCancel={batch.cancel} />
                    ) : (
                        <BatchButtons items={items} onSave={save} />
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
