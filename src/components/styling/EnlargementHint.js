import { useTranslation } from 'react-i18next';
import { useFact } from '../../state/WorkbenchContext.js';
import Hint from '../Hint.js';

const NOTICEABLE = 1.25;

export default function EnlargementHint() {
    const { t } = useTranslation();
    const enlargement = useFact('enlargement');
    const percent = Math.round(enlargement * 100);
    return enlargement > NOTICEABLE && <Hint>{t('resize.enlarged', { percent })}</Hint>;
}
