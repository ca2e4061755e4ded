import { View } from 'react-native';
import { layout, RADIUS, themedStyles } from '../styles/theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Label from './Label.js';
import useAnnouncement from './useAnnouncement.js';

const ICONS = { info: 'information-outline', success: 'check-circle', warning: 'alert' };

export function useNoticeAnnouncement({ title, text, tone }) {
    useAnnouncement([title, text].filter(Boolean).join('. '), { isAlert: tone === 'warning' });
}

/** A message in place, with an optional `action`: `{ label, onPress }`. `children` end the row. */
export default function Notice({ title, text, tone = 'info', action, isSilent, style, children }) {
    const styles = useStyles();
    const isWarning = tone === 'warning';
    useNoticeAnnouncement(isSilent ? {} : { title, text, tone });
    return (
        <View
            role={isWarning ? 'alert' : 'status'}
            style={[layout.row, styles.notice, style, isWarning && styles.warning]}
        >
            <Icon name={ICONS[tone]} size={20} color={isWarning ? 'warning' : 'text'} />
            <View style={[layout.fill, styles.body]}>
                <View style={styles.words}>
                    {title && <Label kind="strong">{title}</Label>}
                    <Label>{text}</Label>
                </View>
                {action && <Button kind="link" {...action} />}
            </View>
            {children}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    notice: { paddingHorizontal: 12, borderRadius: RADIUS.card, backgroundColor: theme.well },
    warning: { backgroundColor: theme.warningWell },
    body: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
    },
    words: { flexGrow: 1, maxWidth: '100%', paddingVertical: 10 },
}));
