import { useTranslation } from 'react-i18next';
import { usePipeline } from '../../state/QueueContext.js';
import Card from '../Card.js';
import Setting from './Setting.js';

export default function BackgroundPanel() {
    const { t } = useTranslation();
    const mode = usePipeline('bg.mode');
    const options = ['off', 'auto'].map((value) => ({
        value,
        label: t(`background.modes.${value}`),
    }));
    return (
        <Card label={t('background.mode')}>
            <Setting path="bg.mode" label={t('background.mode')} options={options} />
            {mode === 'auto' && <Setting path="bg.tolerance" label={t('background.tolerance')} />}
        </Card>
    );
}
