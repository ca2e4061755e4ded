import { StyleSheet, View } from 'react-native';
import { BRAND, layout, RADIUS } from '../../styles/theme.js';
import Icon from '../Icon.js';

const TEMPLATE_ICONS = {
    marketplace: 'storefront-outline',
    transparent: 'auto-fix',
    dieCut: 'sticker-outline',
    whatsApp: 'chat-outline',
    shirt: 'tshirt-crew-outline',
    watermark: 'copyright',
};

/** Takes the place of a preset's preview while no picture is open. */
export default function PresetIcon({ preset }) {
    return (
        <View style={[layout.center, styles.badge]}>
            <Icon name={TEMPLATE_ICONS[preset.template] ?? 'bookmark-outline'} color={BRAND.ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { width: 48, height: 48, borderRadius: RADIUS.card, backgroundColor: BRAND.mint },
});
