import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useQueue } from '../../state/QueueContext.js';
import { currentIndex, savedCount } from '../../state/queueReducer.js';
import { toFontSize } from '../../styles/fontScale';
import { BRAND, layout, RADIUS } from '../../styles/theme.js';
import FileName from '../FileName.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

/** On a phone, the open item's name in the header unfolds the queue. */
export default function QueueToggle({ ref, name, isOpen, onPress }) {
    const { t } = useTranslation();
    const position = useQueue(currentIndex) + 1;
    const total = useQueue(({ items }) => items.length);
    const saved = useQueue(savedCount);
    const positionText = t('queue.position', { position, total, saved });
    return (
        <View role="heading" aria-level={1} style={layout.fill}>
            <Touchable
                ref={ref}
                // In a browser, FileName is two elements, which would be spoken as two words.
                aria-label={Platform.select({ web: `${name} ${positionText}` })}
                aria-expanded={isOpen}
                onPress={onPress}
                style={styles.toggle}
            >
                <FileName name={name} color={BRAND.white} style={styles.name} />
                <View style={styles.position}>
                    <Label kind="small" color={BRAND.white} style={styles.count}>
                        {positionText}
                    </Label>
                    <Icon
                        name={isOpen ? 'chevron-up' : 'chevron-down'}
                        size={16}
                        color={BRAND.white}
                    />
                </View>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    toggle: { justifyContent: 'center', borderRadius: RADIUS.field },
    name: { fontSize: toFontSize(16) },
    position: { flexDirection: 'row', alignItems: 'center' },
    count: { flexShrink: 1 },
});
