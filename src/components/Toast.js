import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNoticeStore } from '../state/NoticeContext.js';
import { LIFT, themedStyles } from '../styles/theme.js';
import { isNavigatingSequentially } from '../utilities/screenReader';
import IconButton from './IconButton.js';
import Notice from './Notice.js';

const TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10_000;

/**
 * A notice that dismisses itself. It stays while the pointer is on it, if it is a warning, or if it
 * has an `action` and the user is on a keyboard or screen reader.
 */
export default function Toast({ id, title, text, tone, action }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { dispatch } = useNoticeStore();
    const [isHovered, setHovered] = useState(false);
    const dismissToast = () => dispatch({ dismiss: id });

    useEffect(() => {
        if (tone === 'warning' || isHovered) return;
        async function handleTimeout() {
            if (!action || !(await isNavigatingSequentially())) dispatch({ dismiss: id });
        }
        const timer = setTimeout(handleTimeout, action ? ACTION_TIMEOUT_MS : TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [dispatch, id, tone, action, isHovered]);

    function runAction() {
        dismissToast();
        action.onPress();
    }

    return (
        <View onMouseEnter={() => setHovered(true)} onMouseLeave={() => setHovered(false)}>
            <Notice
                isSilent
                title={title}
                text={text}
                tone={tone}
                action={action && { label: action.label, onPress: runAction }}
                style={styles.toast}
            >
                <IconButton
                    icon="close"
                    size={18}
                    label={t('common.dismiss')}
                    onPress={dismissToast}
                />
            </Notice>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    toast: {
        paddingRight: 2,
        borderWidth: 1,
        borderColor: theme.line,
        backgroundColor: theme.card,
        boxShadow: LIFT,
    },
}));
