import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TYPEFACES } from '../../engine/settings.js';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import ChoiceRow from '../ChoiceRow.js';
import ExpandedContent from '../ExpandedContent.js';
import FieldRow from '../FieldRow.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';
import TypefaceName, { nameOfTypeface } from './TypefaceName.js';

const OPTIONS = TYPEFACES.map((value) => ({ value, label: <TypefaceName typeface={value} /> }));

/** The chosen typeface, which unfolds the others. */
export default function TypefaceField({ name, value, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isUnfolded, setUnfolded] = useState(false);
    return (
        <>
            <FieldRow label={t('text.typeface')}>
                <Touchable
                    aria-label={t('text.typefaceIs', {
                        label: name,
                        typeface: nameOfTypeface(value),
                    })}
                    aria-expanded={isUnfolded}
                    onPress={() => setUnfolded(!isUnfolded)}
                    style={[layout.row, styles.chosen]}
                >
                    <TypefaceName key={value} typeface={value} style={styles.name} />
                    <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={20} />
                </Touchable>
            </FieldRow>
            {isUnfolded && (
                <ExpandedContent>
                    <ChoiceRow label={name} options={OPTIONS} value={value} onChange={onChange} />
                </ExpandedContent>
            )}
        </>
    );
}

const useStyles = themedStyles((theme) => ({
    chosen: {
        flexGrow: 1,
        maxWidth: '100%',
        justifyContent: 'space-between',
        paddingHorizontal: 10,
        borderWidth: 1,
        borderColor: theme.line,
        borderRadius: RADIUS.field,
        backgroundColor: theme.well,
    },
    name: { flexShrink: 1, color: theme.text },
}));
