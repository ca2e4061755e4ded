import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import BatchButtons from '../components/batch/BatchButtons.js';
import BatchFrame from '../components/batch/BatchFrame.js';
import BatchProgress from '../components/batch/BatchProgress.js';
import BatchSummary from '../components/batch/BatchSummary.js';
import NamePatternField from '../components/batch/NamePatternField.js';
import ResultGrid from '../components/batch/ResultGrid.js';
import DestinationField from '../components/save/DestinationField.js';
import FlattenWarning from '../components/save/FlattenWarning.js';
import OutputFields from '../components/save/OutputFields.js';
import { SETTINGS } from '../engine/settings.js';
import { batchEntries } from '../state/batch/batchEntries.js';
import { exampleName } from '../state/batch/namePattern.js';
import useBatchItems from '../state/batch/useBatchItems.js';
import useBatchOutput from '../state/batch/useBatchOutput.js';
import useBatchSave from '../state/batch/useBatchSave.js';
import useReviews from '../state/batch/useReviews.js';
import { useQueueStore } from '../state/QueueContext.js';
import { useSaving } from '../state/SavingContext.js';

const FORMATS = SETTINGS['output.format'].options;

export default function Batch({ navigation }) {
    const { t } = useTranslation();
    const { dispatch } = useQueueStore();
    const { destination, chooseDestination } = useSaving();
    const [output, changeOutput] = useBatchOutput();
    const [reviews, reviewer] = useReviews();
    const { progress, answerFlatten, summary, failures, ...batch } = useBatchSave(reviewer);
    const isSaving = Boolean(progress);
    const items = useBatchItems(isSaving);

    const mayReview = useIsFocused() && !isSaving && !summary;
    useEffect(() => {
        if (mayReview) reviewer.follow(items);
        else reviewer.pause();
    }, [reviewer, mayReview, items]);

    const { isRunning } = batch;
    const touchUp = useCallback(
        (id) => {
            if (isRunning()) return;
            dispatch({ type: 'select', id });
            navigation.navigate('TouchUp');
        },
        [isRunning, dispatch, navigation],
    );

    if (items.length === 0) return null;
    const entries = batchEntries(items, reviews, failures);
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
                        <BatchProgress progress={progress} />
                    ) : (
                        <BatchButtons items={items} onSave={save} />
                    )
                }
            >
                <ResultGrid
                    entries={entries}
                    isLocked={isSaving}
                    onShow={reviewer.show}
                    onOpen={touchUp}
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
