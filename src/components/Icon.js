import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../styles/theme.js';

export const ICON_FONT = MaterialCommunityIcons.font;

/** A decoration: the control around it carries the name. */
export default function Icon({ name, size = 22, color = 'text' }) {
    const theme = useTheme();
    return (
        <MaterialCommunityIcons aria-hidden name={name} size={size} color={theme[color] ?? color} />
    );
}
