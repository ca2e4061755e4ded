import { useTranslation } from 'react-i18next';
import SwitchCard from '../styling/SwitchCard.js';
import Setting from './Setting.js';

export default function StylizePanel() {
    const { t } = useTranslation();
    return (
        <>
            <SwitchCard path="stylize.outline.on" label={t('stylize.outline')}>
                <Setting path="stylize.outline.width" label={t('stylize.width')} unit="px" />
                <Setting
                    path="stylize.outline.color"
                    label={t('stylize.color')}
                    name={t('stylize.outlineColor')}
                />
                <Setting path="stylize.outline.fillHoles" label={t('stylize.fillHoles')} />
            </SwitchCard>
            <SwitchCard path="stylize.shadow.on" label={t('stylize.shadow')}>
                <Setting path="stylize.shadow.blur" label={t('stylize.blur')} />
                <Setting path="stylize.shadow.dx" label={t('stylize.dx')} unit="px" />
                <Setting path="stylize.shadow.dy" label={t('stylize.dy')} unit="px" />
                <Setting
                    path="stylize.shadow.opacity"
                    label={t('stylize.opacity')}
                    unit="percent"
                />
                <Setting
                    path="stylize.shadow.color"
                    label={t('stylize.color')}
                    name={t('stylize.shadowColor')}
                />
            </SwitchCard>
            <SwitchCard path="stylize.corners.on" label={t('stylize.corners')}>
                <Setting path="stylize.corners.radius" label={t('stylize.radius')} unit="percent" />
            </SwitchCard>
        </>
    );
}
