import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/ServicesContext.js';
import Card from '../Card.js';
import ChoiceRow from '../ChoiceRow.js';

const ICONS = {
    downloads: 'tray-arrow-down',
    folder: 'folder-outline',
    photos: 'image-multiple-outline',
    files: 'folder-outline',
    share: 'export-variant',
};

/** One of the device's `destinations.kinds`. `children` follow the choices. */
export default function DestinationField({ value, onChange, children }) {
    const { t } = useTranslation();
    const { destinations } = useServices();
    const label = t('save.destination');
    const options = destinations.kinds.map((kind) => ({
        value: kind,
        icon: ICONS[kind],
        label: t(`save.destinations.${kind}`),
    }));
    return (
        <Card title={label}>
            <ChoiceRow label={label} options={options} value={value} onChange={onChange} />
            {children}
        </Card>
    );
}
