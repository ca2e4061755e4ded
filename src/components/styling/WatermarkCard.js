import { useTranslation } from 'react-i18next';
import { hasWatermark } from '../../engine/pipeline.js';
import { usePipeline } from '../../state/QueueContext.js';
import useArtworkSide from '../../state/useArtworkSide.js';
import Card from '../Card.js';
import GridField from '../GridField.js';
import Setting from '../panels/Setting.js';
import FoldedSwitch from './FoldedSwitch.js';
import PictureField from './PictureField.js';
import TypefaceField from './TypefaceField.js';
import WordsField from './WordsField.js';

export default function WatermarkCard() {
    const { t } = useTranslation();
    const isText = usePipeline('text.watermark.kind') === 'text';
    const isTiled = usePipeline('text.watermark.tiled');
    const hasMark = usePipeline(({ text }) => hasWatermark(text.watermark));
    const artworkSide = useArtworkSide();
    return (
        <Card title={t('text.watermark.name')}>
            <Setting
                path="text.watermark.kind"
                label={t('text.watermark.name')}
                labelOf={(kind) => t(`text.watermark.kinds.${kind}`)}
            />
            {isText ? (
                <Setting
                    path="text.watermark.text"
                    as={WordsField}
                    label={t('text.watermark.text')}
                    placeholder={t('text.watermark.placeholder')}
                />
            ) : (
                <PictureField path="text.watermark.imageUri" />
            )}
            {hasMark && isText && (
                <>
                    <Setting
                        path="text.watermark.font"
                        as={TypefaceField}
                        name={t('text.watermark.typeface')}
                    />
                    <Setting
                        path="text.watermark.color"
                        label={t('stylize.color')}
                        name={t('text.watermark.color')}
                    />
                    <Setting path="text.watermark.outlined" label={t('text.watermark.outlined')} />
                </>
            )}
            {hasMark && (
                <>
                    <Setting
                        path="text.watermark.sizePct"
                        label={t('text.size')}
                        name={t('text.watermark.size')}
                        unit="percent"
                    />
                    <Setting
                        path="text.watermark.margin"
                        label={t('backdrop.margin')}
                        unit="px"
                        trackMax={artworkSide / 4}
                    />
                    <Setting
                        path="text.watermark.opacity"
                        label={t('stylize.opacity')}
                        unit="percent"
                    />
                    {!isTiled && (
                        <Setting
                            path="text.watermark.position"
                            as={GridField}
                            label={t('text.watermark.position')}
                            flows={false}
                        />
                    )}
                    <FoldedSwitch path="text.watermark.tiled" label={t('text.watermark.tiled')} />
                </>
            )}
        </Card>
    );
}
