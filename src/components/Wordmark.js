import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRAND, layout } from '../styles/theme.js';
import Label from './Label.js';

export default function Wordmark({ titleRef }) {
    const { t } = useTranslation();
    return (
        <View style={[layout.row, styles.wordmark]}>
            <Image
                accessibilityLabel=""
                source={require('../../assets/icons/logo.png')}
                style={styles.logo}
            />
            <Label ref={titleRef} kind="title" color={BRAND.white}>
                {t('app.name')}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    wordmark: { paddingHorizontal: 12, gap: 10 },
    logo: { width: 24, height: 24 },
});
