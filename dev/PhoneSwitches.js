import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import SwitchRow from '../src/components/SwitchRow.js';
import { phone } from './standInPhotos.js';

export default function PhoneSwitches() {
    const state = useSyncExternalStore(phone.subscribe, phone.getState);
    const bind = (name) => ({
        value: Boolean(state[name]),
        onChange: (value) => phone.dispatch({ [name]: value }),
    });
    return (
        <View>
            <SwitchRow label="Allow access to photos" {...bind('hasAccess')} />
            <SwitchRow label="Airplane mode" {...bind('isOffline')} />
        </View>
    );
}
