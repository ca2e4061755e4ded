import { BRAND, layout, RADIUS, themedStyles, THEMES } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

const TEXT_COLORS = {
    primary: BRAND.white,
    plain: 'text',
    link: 'accent',
    header: THEMES.light.accent,
    headerOutline: BRAND.white,
};

export default function Button({ label, icon, kind = 'plain', style, ...props }) {
    const styles = useStyles();
    const color = TEXT_COLORS[kind];
    return (
        <Touchable {...props} style={[layout.row, styles.button, styles[kind], style]}>
            {icon && <Icon name={icon} size={20} color={color} />}
            <Label
                kind="strong"
                color={color}
                centered={!icon || kind !== 'link'}
                style={styles.label}
            >
                {label}
            </Label>
        </Touchable>
    );
}

const useStyles = themedStyles((theme) => ({
    button: {
        justifyContent: 'center',
        maxWidth: '100%',
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADIUS.card,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: BRAND.raspberry },
    plain: { backgroundColor: theme.well },
    link: { paddingHorizontal: 8 },
    header: { paddingHorizontal: 14, backgroundColor: BRAND.white },
    headerOutline: {
        marginHorizontal: 4,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderColor: BRAND.white,
    },
}));
