import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useQueueActions from '../../state/useQueueActions.js';
import { layout } from '../../styles/theme.js';
import describeError from '../../utilities/describeError.js';
import Notice from '../Notice.js';

/** Replaces the preview of an item whose file failed to open with `error`. */
export default function OpenFailure({ name, error }) {
    const { t } = useTranslation();
    const { removeCurrent } = useQueueActions();
    return (
        <ScrollView contentContainerStyle={[layout.grow, layout.center, styles.content]}>
            <Notice
                tone="warning"
                title={t('queue.couldNotOpen', { name })}
                text={describeError(error, t)}
                action={{ label: t('editor.removeFailed'), onPress: removeCurrent }}
                style={styles.notice}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { padding: 14 },
    notice: { width: '100%', maxWidth: 440 },
});
