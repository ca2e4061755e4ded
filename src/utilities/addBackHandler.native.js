import { BackHandler } from 'react-native';

/** Calls `onBack` for Android's Back button until the returned function removes the handler. */
export default function addBackHandler(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
}
