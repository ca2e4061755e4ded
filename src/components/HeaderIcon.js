import { BRAND } from '../styles/theme.js';
import IconButton from './IconButton.js';

export default function HeaderIcon(props) {
    return <IconButton color={BRAND.white} {...props} />;
}
