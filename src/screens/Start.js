import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import Header from '../components/Header.js';
import HeaderIcon from '../components/HeaderIcon.js';
import ColorFields from '../components/start/ColorFields.js';
import RecentPresets from '../components/start/RecentPresets.js';
import WelcomeCard from '../components/start/WelcomeCard.js';
import Toasts from '../components/Toasts.js';
import Wordmark from '../components/Wordmark.js';
import { layout } from '../styles/theme.js';
import useFormFactor, { usePaneScale } from '../styles/useFormFactor.js';
import { useScreenFocus } from '../utilities/focus';

export default function Start({ navigation }) {
    const { t } = useTranslation();
    const titleRef = useScreenFocus();
    const insets = useSafeAreaInsets();
    const maxWidth = (useFormFactor() === 'landscape' ? 780 : 520) * usePaneScale();
    return (
        <View style={layout.fill}>
            <ColorFields />
            <Header
                striped={false}
                start={<Wordmark titleRef={titleRef} />}
                end={
                    <>
                        <HeaderIcon
                            icon="bookmark-multiple-outline"
                            label={t('presets.title')}
                            onPress={() => navigation.navigate('Presets')}
                        />
                        <HeaderIcon
                            icon="cog-outline"
                            label={t('settings.title')}
                            onPress={() => navigation.navigate('Settings')}
                        />
                    </>
                }
            />
            <ScrollView role="main" contentContainerStyle={layout.grow}>
                <SafeAreaView
                    edges={['left', 'right', 'bottom']}
                    style={[styles.column, { maxWidth }]}
                >
                    <WelcomeCard />
                    <RecentPresets />
                </SafeAreaView>
            </ScrollView>
            <Toasts style={{ marginBottom: insets.bottom }} />
        </View>
    );
}

const styles = StyleSheet.create({
    column: {
        flexGrow: 0.6,
        justifyContent: 'center',
        width: '100%',
        alignSelf: 'center',
        gap: 20,
        padding: 20,
    },
});
