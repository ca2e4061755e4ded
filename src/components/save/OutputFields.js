import union from 'lodash/union.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasQuality } from '../../engine/formats/outputFormats.js';
import { PICTURE_FORMATS, SETTINGS } from '../../engine/settings.js';
import { useServices } from '../../state/ServicesContext.js';
import { printedSize } from '../../utilities/measures.js';
import Button from '../Button.js';
import Card from '../Card.js';
import ChoiceRow from '../ChoiceRow.js';
import Fold from '../Fold.js';
import Hint from '../Hint.js';
import NumberField from '../NumberField.js';
import SliderField from '../SliderField.js';
import SwitchRow from '../SwitchRow.js';

const FIRST_LIMIT_KB = 500;

/**
 * Format, quality, size limit and density of an `output`; `onChange` gets those that changed.
 * For one picture, its `size` gives the printed size, and `ownDpi` stands until another is typed.
 */
export default function OutputFields(props) {
    const { output, onChange, onCommit, size, ownDpi = null, formats = PICTURE_FORMATS } = props;
    const { t, i18n } = useTranslation();
    const { limits } = useServices();
    // A format that a preset brought stays on offer after another was tried.
    const [offered] = useState(() => union(formats, [output.format]));
    const { format, maxKb } = output;
    const dpi = output.dpi ?? ownDpi;

    const bind = (name) => ({
        label: t(`save.${name}`),
        value: output[name],
        min: SETTINGS[`output.${name}`].min,
        max: SETTINGS[`output.${name}`].max,
        onChange: (value) => onChange({ [name]: value }),
        onCommit,
    });

    return (
        <Card title={t('save.format')}>
            <ChoiceRow
                {...bind('format')}
                options={offered.map((value) => ({ value, label: t(`formats.${value}`) }))}
            />
            <Hint>{t(`save.formatHints.${format}`)}</Hint>
            {hasQuality(format, limits) && <SliderField {...bind('quality')} />}
            {format === 'heic' && limits.heic === 'fixed' && <Hint>{t('save.fixedQuality')}</Hint>}
            {format !== 'svg' && (
                <Fold startsOpen={maxKb !== null || output.dpi !== null}>
                    <NumberField {...bind('dpi')} value={dpi} placeholder={t('save.noDpi')}>
                        {output.dpi !== null && (
                            <Button
                                kind="link"
                                label={t('common.reset')}
                                onPress={() => onChange({ dpi: null })}
                            />
                        )}
                    </NumberField>
                    {size && dpi !== null && (
                        <Hint>{t('save.printedSize', printedSize(size, dpi, i18n.language))}</Hint>
                    )}
                    <SwitchRow
                        label={t('save.limitSize')}
                        value={maxKb !== null}
                        onChange={(isOn) => onChange({ maxKb: isOn ? FIRST_LIMIT_KB : null })}
                    />
                    {maxKb !== null && <NumberField {...bind('maxKb')} unit="kb" />}
                </Fold>
            )}
        </Card>
    );
}
