import { useTranslation } from 'react-i18next';
import { FIXED_RATIOS } from '../../state/useCrop.js';
import parseRatio from '../../utilities/parseRatio.js';
import ChoiceRow from '../ChoiceRow.js';
import FieldRow from '../FieldRow.js';
import Input from '../Input.js';
import useValidatedInput from '../useValidatedInput.js';

const COMMON = Object.keys(FIXED_RATIOS).map((value) => ({ value, label: value }));

/** A ratio such as '16:9', typed or chosen from the common ones. */
export default function RatioField(control) {
    const { value, onChange, onCommit } = control;
    const { t } = useTranslation();
    const label = t('resize.ratio');
    const { inputProps, error } = useValidatedInput({
        ...control,
        text: value,
        parse: parseRatio,
        message: t('resize.ratioInvalid'),
    });

    function choose(ratio) {
        onChange(ratio);
        onCommit();
    }

    return (
        <>
            <FieldRow label={label} error={error}>
                <Input {...inputProps} label={label} width={112} />
            </FieldRow>
            <ChoiceRow label={label} options={COMMON} value={value} onChange={choose} />
        </>
    );
}
