import { useTranslation } from 'react-i18next';
import Hint from '../Hint.js';
import NumberField from '../NumberField.js';
import Setting from '../panels/Setting.js';
import EnlargementHint from './EnlargementHint.js';
import SwitchCard from './SwitchCard.js';

export default function FrameCard() {
    const { t } = useTranslation();
    return (
        <SwitchCard path="frame.on" label={t('resize.frame')}>
            <Hint>{t('resize.frameHint')}</Hint>
            <Setting path="frame.w" as={NumberField} label={t('resize.width')} unit="px" />
            <Setting path="frame.h" as={NumberField} label={t('resize.height')} unit="px" />
            <Setting path="frame.fillPct" label={t('resize.fillShare')} unit="percent" />
            <EnlargementHint />
        </SwitchCard>
    );
}
