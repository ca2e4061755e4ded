import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { FONT_FAMILIES } from '../styles/fontFamilies.js';
import { layout } from '../styles/theme.js';
import useBrowserStyles from '../styles/useBrowserStyles';
import Downloads from './download/Downloads.js';
import DropZone from './DropZone.js';
import { ICON_FONT } from './Icon.js';
import NoticeAnnouncer from './NoticeAnnouncer.js';

SplashScreen.preventAutoHideAsync();

/** What surrounds every screen. The splash stays up until the typefaces are there. */
export default function AppFrame({ children }) {
    const [areLoaded, failure] = useFonts({
        [FONT_FAMILIES.regular]: DMSans_400Regular,
        [FONT_FAMILIES.bold]: DMSans_700Bold,
        ...ICON_FONT,
    });
    const isReady = areLoaded || failure !== null;

    useBrowserStyles();

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <View style={layout.fill}>
            <StatusBar style="light" />
            {children}
            <Downloads />
            <DropZone />
            <NoticeAnnouncer />
        </View>
    );
}
