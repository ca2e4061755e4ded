import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame.js';
import Editor from './src/screens/Editor.js';
import Save from './src/screens/Save.js';
import Settings from './src/screens/Settings.js';
import Start from './src/screens/Start.js';
import { NoticeProvider } from './src/state/NoticeContext.js';
import { QueueProvider, useQueue } from './src/state/QueueContext.js';
import { ServicesContext } from './src/state/ServicesContext.js';
import { SettingsProvider } from './src/state/SettingsContext.js';
import { WorkbenchProvider } from './src/state/WorkbenchContext.js';

const Stack = createNativeStackNavigator();

function Screens() {
    const { t } = useTranslation();
    const hasItems = useQueue(({ items }) => items.length > 0);
    return (
        <NavigationContainer documentTitle={{ formatter: () => t('app.name') }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {hasItems ? (
                    <>
                        <Stack.Screen name="Editor" component={Editor} />
                        <Stack.Screen name="Save" component={Save} />
                    </>
                ) : (
                    <Stack.Screen name="Start" component={Start} />
                )}
                <Stack.Group navigationKey={String(hasItems)}>
                    <Stack.Screen name="Settings" component={Settings} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}

export default function App({ services }) {
    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <NoticeProvider>
                        <SettingsProvider>
                            <QueueProvider>
                                <ActionSheetProvider>
                                    <AppFrame>
                                        <WorkbenchProvider>
                                            <Screens />
                                        </WorkbenchProvider>
                                    </AppFrame>
                                </ActionSheetProvider>
                            </QueueProvider>
                        </SettingsProvider>
                    </NoticeProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
}
