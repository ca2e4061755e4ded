import { useTranslation } from 'react-i18next';
import { usePipeline } from '../../state/QueueContext.js';
import Card from '../Card.js';
import Setting from '../panels/Setting.js';
import GradientSwatch from './GradientSwatch.js';
import PictureField from './PictureField.js';

export default function FillCard() {
    const { t } = useTranslation();
    const fill = usePipeline('backdrop.fill');
    return (
        <Card title={t('backdrop.fill')}>
            <Setting
                path="backdrop.fill"
                label={t('backdrop.fill')}
                labelOf={(kind) => t(`backdrop.fills.${kind}`)}
            />
            {fill === 'color' && <Setting path="backdrop.color" label={t('stylize.color')} />}
            {fill === 'gradient' && (
                <>
                    <GradientSwatch />
                    <Setting path="backdrop.gradient.c1" label={t('backdrop.firstColor')} />
                    <Setting path="backdrop.gradient.c2" label={t('backdrop.secondColor')} />
                    <Setting
                        path="backdrop.gradient.angle"
                        label={t('backdrop.angle')}
                        unit="degrees"
                    />
                </>
            )}
            {fill === 'image' && <PictureField path="backdrop.imageUri" />}
        </Card>
    );
}
