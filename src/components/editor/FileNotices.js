import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { megapixelsOf, needsMuchMemory } from '../../engine/formats/openingLimits.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import IconButton from '../IconButton.js';
import Notice from '../Notice.js';

/** What there is to know about the open item's file, until the user dismisses it. */
export default function FileNotices() {
    const { t } = useTranslation();
    const id = useCurrentItem((item) => item.id);
    const file = useCurrentItem((item) => (item.error ? null : item.file));
    const [dismissed, setDismissed] = useState([]);
    if (!file) return null;

    const notices = [
        needsMuchMemory(file) && {
            key: `${id} large`,
            tone: 'warning',
            text: t('opening.large', { megapixels: megapixelsOf(file.width * file.height) }),
        },
        file.pictureCount > 1 && {
            key: `${id} several`,
            text: t('opening.firstOfSeveral', { total: file.pictureCount }),
        },
        file.hasLinkedImages && {
            key: `${id} linked`,
            tone: 'warning',
            text: t('opening.linkedImages'),
        },
    ];
    return notices
        .filter((notice) => notice && !dismissed.includes(notice.key))
        .map(({ key, tone, text }) => (
            <Notice key={key} tone={tone} text={text} style={styles.notice}>
                <IconButton
                    icon="close"
                    label={t('common.dismiss')}
                    onPress={() => setDismissed([...dismissed, key])}
                />
            </Notice>
        ));
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: 12, marginTop: 8, paddingRight: 0 },
});
