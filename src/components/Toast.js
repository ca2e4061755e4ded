import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useNoticeStore } from '../state/NoticeContext.js';
import { LIFT, themedStyles } from '../styles/theme.js';
import IconButton from './IconButton.js';
import Notice from './Notice.js';

const READING_MS = 4000;
const DECIDING_MS = 10_000;

/** A notice that floats over the screen. A warning stays until it is dismissed. */
export default function Toast({ id, title, text, tone, action }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { dispatch } = useNoticeStore();
    const dismiss = () => dispatch({ dismiss: id });

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility([title, text].filter(Boolean).join('. '));
        if (tone === 'warning') return;
        const timer = setTimeout(
            () => dispatch({ dismiss: id }),
            action ? DECIDING_MS : READING_MS,
        );
        return () => clearTimeout(timer);
    }, [dispatch, id, title, text, tone, action]);

    function act() {
        dismiss();
        action.onPress();
    }

    return (
        <Notice
            title={title}
            text={text}
            tone={tone}
            action={action && { label: action.label, onPress: act }}
            style={styles.toast}
        >
            <IconButton icon="close" size={18} label={t('common.dismiss')} onPress={dismiss} />
        </Notice>
    );
}

const useStyles = themedStyles((theme) => ({
    toast: {
        width: '100%',
        maxWidth: 440,
        paddingRight: 2,
        backgroundColor: theme.card,
        boxShadow: LIFT,
    },
}));
