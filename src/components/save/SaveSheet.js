import mapKeys from 'lodash/mapKeys.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { baseName, fileToWrite } from '../../engine/formats/fileNames.js';
import { keepsTransparency } from '../../engine/formats/outputFormats.js';
import { getBatchItems } from '../../state/batch/batchEntries.js';
import { planNames } from '../../state/batch/namePattern.js';
import { useQueueStore } from '../../state/QueueContext.js';
import useSaveActions from '../../state/saving/useSaveActions.js';
import { useOutputOf, useSaving } from '../../state/SavingContext.js';
import useFormFactor from '../../styles/useFormFactor.js';
import Button from '../Button.js';
import Deferred from '../Deferred.js';
import FieldRow from '../FieldRow.js';
import Notice from '../Notice.js';
import Page from '../Page.js';
import SidePanePage from '../SidePanePage.js';
import TextField from '../TextField.js';
import DestinationField from './DestinationField.js';
import OutputFields from './OutputFields.js';
import ResultPreview from './ResultPreview.js';
import ResultThumbnail from './ResultThumbnail.js';
import SaveAllLink from './SaveAllLink.js';
import SaveButtons from './SaveButtons.js';
import SaveSummary from './SaveSummary.js';

export default function SaveSheet({ item, onSaved }) {
    const { t } = useTranslation();
    const formFactor = useFormFactor();
    const { dispatch, getState } = useQueueStore();
    const { chooseOutput, destination, chooseDestination } = useSaving();
    const output = useOutputOf()(item.pipeline);
    const [plannedName] = useState(() => {
        const items = item.status === 'split' ? getState().items : getBatchItems(getState());
        return planNames(output.namePattern, items);
    });
    const [typedName, setTypedName] = useState(null);
    const nameOf = (size) =>
        typedName === null ? plannedName(item.id, size) : baseName(typedName);
    const actions = useSaveActions(item, { output, nameOf, onSaved });
    const { result, size } = actions;
    const name = nameOf(size ?? item.file);

    // A save under way would no longer be the one that the screen shows.
    const changing = (change) => (value) => {
        actions.cancel();
        actions.forgetFailure();
        change(value);
    };

    function changeOutput(chosen) {
        const changes = mapKeys(chosen, (value, setting) => `output.${setting}`);
        dispatch({ type: 'edit', id: item.id, changes, gesture: 'output' });
        chooseOutput(chosen);
    }

    const isWide = formFactor === 'tablet' || formFactor === 'desktop';
    const summary = (
        <SaveSummary
            fileName={fileToWrite(name, result ?? output).name}
            result={result}
            isFailed={Boolean(actions.failure)}
            isCentered={isWide}
            onCopy={actions.copy}
        />
    );
    const buttons = <SaveButtons item={item} format={output.format} actions={actions} />;
    const fields = (
        <Deferred>
            <OutputFields
                output={output}
                size={size}
                ownDpi={item.file.dpi}
                onChange={changing(changeOutput)}
            />
            {result && result.format !== output.format && (
                <Notice text={t('save.fallback', { format: t(`formats.${output.format}`) })} />
            )}
            {output.maxKb !== null && result?.quality < output.quality && (
                <Notice text={t('save.lowered', { quality: result.quality })} />
            )}
            <DestinationField
                value={destination.kind}
                onChange={changing((kind) => chooseDestination({ kind }))}
            >
                {destination.folder && (
                    <FieldRow label={destination.folder.folderName}>
                        <Button
                            kind="link"
                            label={t('save.changeFolder')}
                            onPress={changing(actions.changeFolder)}
                        />
                    </FieldRow>
                )}
                <TextField
                    label={t('save.name')}
                    value={typedName ?? name}
                    autoCorrect={false}
                    autoCapitalize="none"
                    onChange={changing(setTypedName)}
                />
            </DestinationField>
        </Deferred>
    );

    return isWide ? (
        <SidePanePage title={t('common.save')} fields={fields} actions={buttons}>
            <ResultPreview item={item} isFlattened={!keepsTransparency(output.format)}>
                {summary}
            </ResultPreview>
        </SidePanePage>
    ) : (
        <Page title={t('common.save')} foot={buttons}>
            <ResultThumbnail item={item}>{summary}</ResultThumbnail>
            {fields}
            <SaveAllLink />
        </Page>
    );
}
