import { useSyncExternalStore } from 'react';
import Dialog from '../src/components/Dialog.js';
import { NoticeProvider } from '../src/state/NoticeContext.js';
import { ServicesContext } from '../src/state/ServicesContext.js';
import { SettingsProvider } from '../src/state/SettingsContext.js';
import PhoneSwitches from './PhoneSwitches.js';
import PhotoLibrarySheet from './PhotoLibrarySheet.js';
import { phone } from './standInPhotos.js';

const DIALOGS = {
    library: PhotoLibrarySheet,
    permission: ({ answer }) => (
        <Dialog
            title="Allow access to your photos?"
            text="Kisscut opens the photos that you choose. They never leave this device."
            closeLabel="Don't allow"
            onClose={() => answer(false)}
            confirm={{ label: 'Allow', onPress: () => answer(true) }}
        />
    ),
    settings: ({ answer }) => (
        <Dialog title="System settings" closeLabel="Done" onClose={answer}>
            <PhoneSwitches />
        </Dialog>
    ),
};

/** What a phone would show over the app. Each dialog reads the app's theme as it opens. */
export default function SystemDialogs({ services }) {
    const { dialog } = useSyncExternalStore(phone.subscribe, phone.getState);
    if (!dialog) return null;
    const Shown = DIALOGS[dialog.name];
    return (
        <ServicesContext value={services}>
            <NoticeProvider>
                <SettingsProvider>
                    <Shown {...dialog} />
                </SettingsProvider>
            </NoticeProvider>
        </ServicesContext>
    );
}
