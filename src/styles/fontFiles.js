/** The bundled fonts that text on a picture is set in: the typefaces, then their fallbacks. */
export default {
    'dm-sans': require('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'),
    rubik: require('@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf'),
    montserrat: require('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
    oswald: require('@expo-google-fonts/oswald/500Medium/Oswald_500Medium.ttf'),
    'playfair-display': require('@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf'),
    caveat: require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
    pacifico: require('@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf'),
    'noto-sans-jp': require('@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf'),
    'noto-sans-kr': require('@expo-google-fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf'),
    'noto-sans-sc': require('@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf'),
};
