import xor from 'lodash/xor.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Dialog from '../src/components/Dialog.js';
import LibraryTile from './LibraryTile.js';
import PhoneSwitches from './PhoneSwitches.js';

export default function PhotoLibrarySheet({ photos, multiple, answer }) {
    const [chosen, setChosen] = useState([]);
    return (
        <Dialog
            title="Photo library"
            onClose={() => answer([])}
            confirm={{ label: 'Add', disabled: chosen.length === 0, onPress: () => answer(chosen) }}
        >
            <View style={styles.grid}>
                {photos.map((photo) => (
                    <LibraryTile
                        key={photo.name}
                        photo={photo}
                        checked={chosen.includes(photo)}
                        onPress={() => setChosen(multiple ? xor(chosen, [photo]) : [photo])}
                    />
                ))}
            </View>
            <PhoneSwitches />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
