import xor from 'lodash/xor.js';
import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import Dialog from '../src/components/Dialog.js';
import PictureTile from '../src/components/PictureTile.js';
import { layout } from '../src/styles/theme.js';
import { library } from './standInPhotos.js';

export default function PhotoLibrarySheet() {
    const { photos, finishPicking } = useSyncExternalStore(library.subscribe, library.getState);
    const [chosen, setChosen] = useState([]);
    if (!finishPicking) return null;

    function finish(result) {
        setChosen([]);
        finishPicking(result);
    }
    return (
        <Dialog
            title="Photo library"
            onClose={() => finish([])}
            confirm={{ label: 'Add', disabled: chosen.length === 0, onPress: () => finish(chosen) }}
        >
            <View style={layout.wrap}>
                {photos.map((photo) => (
                    <PictureTile
                        key={photo.name}
                        label={photo.name}
                        source={photo.asset}
                        checked={chosen.includes(photo)}
                        onPress={() => setChosen(xor(chosen, [photo]))}
                    />
                ))}
            </View>
        </Dialog>
    );
}
