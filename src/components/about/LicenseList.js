import { BUNDLED_COMPONENTS, LICENSES } from '../../licenses/licenses.js';
import LicenseCard from './LicenseCard.js';

export default function LicenseList() {
    return Object.entries(LICENSES).map(([id, { name, licenseText }]) => (
        <LicenseCard
            key={id}
            name={name}
            text={licenseText}
            components={BUNDLED_COMPONENTS.filter(({ licenses }) => licenses.includes(id))}
        />
    ));
}
