import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueue } from '../../state/QueueContext.js';
import { currentIndex, savedCount } from '../../state/queueReducer.js';
import { BRAND, layout, RADIUS } from '../../styles/theme.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

/** On a phone, the open item's name in the header unfolds the queue. */
export default function QueueToggle({ name, isOpen, onPress }) {
    const { t } = useTranslation();
    const position = useQueue(currentIndex) + 1;
    const total = useQueue(({ items }) => items.length);
    const saved = useQueue(savedCount);
    return (
        <Touchable aria-expanded={isOpen} onPress={onPress} style={[layout.fill, styles.toggle]}>
            <Label
                kind="heading"
                aria-level={1}
                color={BRAND.white}
                numberOfLines={1}
                ellipsizeMode="middle"
            >
                {name}
            </Label>
            <View style={styles.position}>
                <Label kind="small" color={BRAND.white} style={styles.count}>
                    {t('queue.position', { position, total, saved })}
                </Label>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color={BRAND.white} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: { justifyContent: 'center', paddingHorizontal: 4, borderRadius: RADIUS.field },
    position: { flexDirection: 'row', alignItems: 'center' },
    count: { flexShrink: 1 },
});
