import { useTranslation } from 'react-i18next';
import AboutCard from '../components/about/AboutCard.js';
import Card from '../components/Card.js';
import ChoiceRow from '../components/ChoiceRow.js';
import Hint from '../components/Hint.js';
import Page from '../components/Page.js';
import SliderField from '../components/SliderField.js';
import ModelCard from '../components/subject/ModelCard.js';
import { PICTURE_FORMATS, SETTINGS } from '../engine/settings.js';
import { LANGUAGES } from '../locales/languages.js';
import { useServices } from '../state/ServicesContext.js';
import { useSettings } from '../state/SettingsContext.js';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../state/settingsRecord.js';

const { min, max } = SETTINGS['output.quality'];

export default function Settings() {
    const { t } = useTranslation();
    const { settings, changeSettings } = useSettings();
    const { segmenter } = useServices();
    const bind = (name) => ({
        label: t(`settings.${name}`),
        value: settings[name],
        onChange: (value) => changeSettings({ [name]: value }),
    });
    const optionsOf = (values, group) =>
        values.map((value) => ({ value, label: t(`${group}.${value}`) }));
    const languageOptions = LANGUAGE_CHOICES.map((value) => ({
        value,
        label: LANGUAGES[value]?.nativeName ?? t('settings.systemLanguage'),
    }));

    return (
        <Page title={t('settings.title')}>
            <Card title={t('settings.language')}>
                <ChoiceRow {...bind('language')} options={languageOptions} />
            </Card>
            <Card title={t('settings.theme')}>
                <ChoiceRow
                    {...bind('theme')}
                    options={optionsOf(THEME_CHOICES, 'settings.themes')}
                />
            </Card>
            <Card title={t('settings.defaultFormat')}>
                <ChoiceRow
                    {...bind('defaultFormat')}
                    options={optionsOf(PICTURE_FORMATS, 'formats')}
                />
                <SliderField {...bind('defaultQuality')} min={min} max={max} />
                <Hint>{t('settings.qualityHint')}</Hint>
            </Card>
            {segmenter.takesModels && <ModelCard />}
            <AboutCard />
        </Page>
    );
}
