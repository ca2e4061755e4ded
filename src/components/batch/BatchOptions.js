import { memo } from 'react';
import { SETTINGS } from '../../engine/settings.js';
import { useSaving } from '../../state/SavingContext.js';
import DestinationField from '../save/DestinationField.js';
import OutputFields from '../save/OutputFields.js';
import NamePatternField from './NamePatternField.js';

const FORMATS = SETTINGS['output.format'].options;

/** Format, destination and file names. `onChange` gets the changed fields of `output`. */
export default memo(function BatchOptions({ output, example, onChange }) {
    const { destination, chooseDestination } = useSaving();
    return (
        <>
            <OutputFields output={output} formats={FORMATS} onChange={onChange} />
            <DestinationField
                value={destination.kind}
                onChange={(kind) => chooseDestination({ kind })}
            />
            <NamePatternField
                value={output.namePattern}
                example={example}
                onChange={(namePattern) => onChange({ namePattern })}
            />
        </>
    );
});
