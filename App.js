import { NavigationContainer, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame.js';
import MenuProvider from './src/components/MenuProvider';
import ScreenFrame from './src/components/ScreenFrame.js';
import Batch from './src/screens/Batch.js';
import Editor from './src/screens/Editor.js';
import Licenses from './src/screens/Licenses.js';
import Presets from './src/screens/Presets.js';
import Save from './src/screens/Save.js';
import Settings from './src/screens/Settings.js';
import Start from './src/screens/Start.js';
import { NoticeProvider } from './src/state/NoticeContext.js';
import { PresetsProvider } from './src/state/PresetsContext.js';
import { QueueProvider, useQueue } from './src/state/QueueContext.js';
import { ReviewsProvider } from './src/state/ReviewsContext.js';
import { SavingProvider } from './src/state/SavingContext.js';
import { ServicesContext } from './src/state/ServicesContext.js';
import { SettingsProvider } from './src/state/SettingsContext.js';
import useDraftPrefetch from './src/state/useDraftPrefetch.js';
import { WorkbenchProvider } from './src/state/WorkbenchContext.js';

const Stack = createNativeStackNavigator();

// From iOS 26 on, a swipe anywhere would go back, also one that starts on a slider or a tool.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const renderScreenFrame = (props) => <ScreenFrame {...props} />;

// A batch gets every core and all the memory, so no Editor stays at work beneath it.
function EditorUnlessInBatch() {
    const isInBatch = useNavigationState(({ routes }) =>
        routes.some(({ name }) => name === 'Batch'),
    );
    return isInBatch ? null : <Editor />;
}

function Screens() {
    useDraftPrefetch();
    const { t } = useTranslation();
    const hasItems = useQueue(({ items }) => items.length > 0);
    const animation = useReducedMotion() ? 'fade' : 'default';
    return (
        <NavigationContainer documentTitle={{ formatter: () => t('app.name') }}>
            <Stack.Navigator
                screenOptions={{ ...SCREEN_OPTIONS, animation }}
                screenLayout={renderScreenFrame}
            >
                {hasItems ? (
                    <>
                        <Stack.Screen name="Editor" component={EditorUnlessInBatch} />
                        <Stack.Screen name="Save" component={Save} />
                        <Stack.Screen name="Batch" component={Batch} />
                        <Stack.Screen
                            name="TouchUp"
                            component={Editor}
                            options={{ gestureEnabled: false }}
                        />
                    </>
                ) : (
                    <Stack.Screen name="Start" component={Start} />
                )}
                <Stack.Group navigationKey={String(hasItems)}>
                    <Stack.Screen name="Presets" component={Presets} />
                    <Stack.Screen name="Settings" component={Settings} />
                    <Stack.Screen name="Licenses" component={Licenses} />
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
                            <PresetsProvider>
                                <QueueProvider>
                                    <SavingProvider>
                                        <MenuProvider>
                                            <AppFrame>
                                                <WorkbenchProvider>
                                                    <ReviewsProvider>
                                                        <Screens />
                                                    </ReviewsProvider>
                                                </WorkbenchProvider>
                                            </AppFrame>
                                        </MenuProvider>
                                    </SavingProvider>
                                </QueueProvider>
                            </PresetsProvider>
                        </SettingsProvider>
                    </NoticeProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
}
