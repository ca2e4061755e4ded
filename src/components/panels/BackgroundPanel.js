import { useTranslation } from 'react-i18next';
import doubtOf from '../../state/batch/doubtOf.js';
import { usePipeline } from '../../state/QueueContext.js';
import { newestFrame, useWorkbench } from '../../state/WorkbenchContext.js';
import BackgroundColor from '../background/BackgroundColor.js';
import BrushCard from '../background/BrushCard.js';
import Card from '../Card.js';
import Fold from '../Fold.js';
import Notice from '../Notice.js';
import ModePicker from '../subject/ModePicker.js';
import Setting from './Setting.js';

const UNEVEN_DOUBTS = ['unevenBorder', 'unsteady'];

export default function BackgroundPanel() {
    const { t } = useTranslation();
    const mode = usePipeline('bg.mode');
    const isRefined = usePipeline(({ bg }) =>
        Boolean(bg.removeSpecks || bg.edgeShift || bg.edgeSoften),
    );
    const doubt = useWorkbench((state) => doubtOf(newestFrame(state)?.facts ?? {}));
    return (
        <>
            <Card label={t('background.removal')}>
                <ModePicker />
                {mode === 'auto' && (
                    <>
                        <Setting path="bg.tolerance" label={t('background.tolerance')} />
                        <BackgroundColor />
                    </>
                )}
                {(mode === 'auto' || mode === 'box') && (
                    <Setting path="bg.keepEnclosed" label={t('background.keepEnclosed')} />
                )}
            </Card>
            {doubt === 'nothingLeft' && (
                <Notice tone="warning" text={t('background.nothingLeft')} />
            )}
            {UNEVEN_DOUBTS.includes(doubt) && <Notice text={t('background.uneven')} />}
            <BrushCard />
            {mode !== 'off' && (
                <Fold startsOpen={isRefined}>
                    <Card title={t('background.edge')}>
                        <Setting path="bg.edgeShift" label={t('background.edgeShift')} unit="px" />
                        <Setting
                            path="bg.edgeSoften"
                            label={t('background.edgeSoften')}
                            unit="px"
                        />
                        <Setting path="bg.removeSpecks" label={t('background.removeSpecks')} />
                    </Card>
                </Fold>
            )}
        </>
    );
}
