import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import useFinding, { useKeepFinding } from '../../state/useFinding.js';
import { layout } from '../../styles/theme.js';
import describeError from '../../utilities/describeError.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Fold from '../Fold.js';
import Hint from '../Hint.js';
import Notice from '../Notice.js';
import NumberField from '../NumberField.js';
import LengthSetting from '../vectorize/LengthSetting.js';
import PathsSummary from '../vectorize/PathsSummary.js';
import useVectorExport from '../vectorize/useVectorExport.js';
import Setting from './Setting.js';

const MODES = {
    silhouette: { 'vectorize.cutLine.on': false, 'vectorize.mode': 'silhouette' },
    colors: { 'vectorize.cutLine.on': false, 'vectorize.mode': 'colors' },
    cutLine: { 'vectorize.cutLine.on': true },
};

export default function VectorizePanel() {
    const { t } = useTranslation();
    const { edit } = useEdit();
    const mode = usePipeline(({ vectorize }) =>
        vectorize.cutLine.on ? 'cutLine' : vectorize.mode,
    );
    useKeepFinding('previewPaths');
    const { result, error, isFresh } = useFinding('previewPaths');
    const { isBusy, exportSvg, exportPdf, copySvg } = useVectorExport();
    const hasFailed = isFresh && Boolean(error);
    const action = { disabled: isBusy || hasFailed, style: layout.grow };

    return (
        <>
            <Card label={t('vectorize.mode')}>
                <Setting
                    path="vectorize.mode"
                    label={t('vectorize.mode')}
                    options={Object.keys(MODES).map((value) => ({
                        value,
                        label: t(`vectorize.modes.${value}`),
                    }))}
                    value={mode}
                    onChange={(chosen) => edit(MODES[chosen])}
                />
                {mode === 'colors' && (
                    <Setting path="vectorize.colors" label={t('vectorize.colors')} />
                )}
                {mode === 'cutLine' && (
                    <>
                        <LengthSetting
                            path="vectorize.cutLine.widthMm"
                            as={NumberField}
                            label={t('vectorize.width')}
                            fallbackMm={result?.sticker?.widthMm}
                        />
                        <LengthSetting
                            path="vectorize.cutLine.offsetMm"
                            label={t('vectorize.offset')}
                        />
                    </>
                )}
                <Setting path="vectorize.smoothing" label={t('vectorize.smoothing')} />
                {mode === 'cutLine' && (
                    <Setting
                        path="vectorize.cutLine.unit"
                        label={t('vectorize.unit')}
                        labelOf={(unit) => t(`vectorize.units.${unit}`)}
                    />
                )}
            </Card>
            <View style={layout.wrap}>
                <Button
                    {...action}
                    kind="primary"
                    label={t('vectorize.export')}
                    onPress={exportSvg}
                />
                {mode === 'cutLine' && (
                    <Button
                        {...action}
                        kind="primary"
                        label={t('vectorize.exportPdf')}
                        onPress={exportPdf}
                    />
                )}
                <Button {...action} label={t('vectorize.copy')} onPress={copySvg} />
            </View>
            {hasFailed ? (
                <Notice tone="warning" text={describeError(error, t)} />
            ) : (
                <PathsSummary result={result} isFresh={isFresh} />
            )}
            {mode === 'cutLine' && (
                <Fold>
                    {Boolean(result?.background) && (
                        <Setting path="bg.tolerance" label={t('background.tolerance')} />
                    )}
                    <Setting path="vectorize.cutLine.spotName" label={t('vectorize.spotName')} />
                    <Hint>{t('vectorize.spotHint')}</Hint>
                </Fold>
            )}
        </>
    );
}
