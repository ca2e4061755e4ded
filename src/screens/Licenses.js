import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import Label from '../components/Label.js';
import Page from '../components/Page.js';

// The license texts are too large for the main bundle.
const LicenseList = lazy(() => import('../components/about/LicenseList.js'));

export default function Licenses() {
    const { t } = useTranslation();
    return (
        <Page title={t('about.licenses')}>
            <Label>{t('about.licensesIntro')}</Label>
            <Suspense>
                <LicenseList />
            </Suspense>
        </Page>
    );
}
