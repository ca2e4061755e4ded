import { useTranslation } from 'react-i18next';
import { hasBand } from '../../engine/pipeline.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import getBandTextChanges from '../../state/getBandTextChanges.js';
import useEnteringSize from '../../state/useEnteringSize.js';
import Card from '../Card.js';
import Setting from '../panels/Setting.js';
import TypefaceField from './TypefaceField.js';
import WordsField from './WordsField.js';

const MIN_SIZE_TRACK = 48;

/** The 'title' or the 'caption'. Its look can be set once it has a text. */
export default function BandCard({ band }) {
    const { t } = useTranslation();
    const at = `text.${band}`;
    const hasText = usePipeline(({ text }) => hasBand(text[band]));
    const { edit } = useEdit();
    const bandWidth = useEnteringSize('resize').size.width;
    const setText = (text) =>
        edit((pipeline) => getBandTextChanges(pipeline, band, text, bandWidth), `${at}.text`);
    return (
        <Card title={t(`${at}.name`)}>
            <Setting
                path={`${at}.text`}
                as={WordsField}
                label={t(`${at}.name`)}
                placeholder={t(`${at}.placeholder`)}
                multiline
                onChange={setText}
            />
            {hasText && (
                <>
                    <Setting path={`${at}.font`} as={TypefaceField} name={t(`${at}.typeface`)} />
                    <Setting
                        path={`${at}.size`}
                        label={t('text.size')}
                        name={t(`${at}.size`)}
                        unit="px"
                        trackMax={Math.max(MIN_SIZE_TRACK, bandWidth / 4)}
                    />
                    <Setting
                        path={`${at}.color`}
                        label={t('stylize.color')}
                        name={t(`${at}.color`)}
                    />
                    <Setting
                        path={`${at}.align`}
                        label={t(`${at}.align`)}
                        labelOf={(align) => t(`text.aligns.${align}`)}
                    />
                </>
            )}
        </Card>
    );
}
