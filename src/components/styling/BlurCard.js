import { useTranslation } from 'react-i18next';
import { isInUse } from '../../engine/pipeline.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { useHasSubject } from '../../state/useSubjectMasks.js';
import { useChangeWorkbench, useFact } from '../../state/WorkbenchContext.js';
import Notice from '../Notice.js';
import Setting from '../panels/Setting.js';
import SwitchCard from './SwitchCard.js';

export default function BlurCard() {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    const hasSubject = useHasSubject();
    const fill = usePipeline('backdrop.fill');
    const isCut = usePipeline((pipeline) => isInUse(pipeline, 'bg'));
    const cameCut = useFact('alreadyCutOut');

    function cutOut() {
        edit({ 'bg.mode': hasSubject ? 'subject' : 'auto' });
        // Auto suits only plain backgrounds, so the other ways to cut should be at hand.
        if (!hasSubject) changeWorkbench({ panel: 'background' });
    }

    return (
        <SwitchCard path="backdrop.blur.on" label={t('stylize.blur')}>
            <Setting path="backdrop.blur.radius" label={t('stylize.radius')} />
            {fill === 'none' && !isCut && (
                <Notice
                    text={t('backdrop.needsCutOut')}
                    action={{ label: t('backdrop.cutOut'), onPress: cutOut }}
                />
            )}
            {(fill === 'none' ? cameCut : fill !== 'image') && (
                <Notice
                    text={t('backdrop.needsPicture')}
                    action={{
                        label: t('backdrop.useImageFill'),
                        onPress: () => edit({ 'backdrop.fill': 'image' }),
                    }}
                />
            )}
        </SwitchCard>
    );
}
