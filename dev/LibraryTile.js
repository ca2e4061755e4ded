import { StyleSheet, View } from 'react-native';
import Icon from '../src/components/Icon.js';
import Label from '../src/components/Label.js';
import PictureBox from '../src/components/PictureBox.js';
import Touchable from '../src/components/Touchable.js';
import { BRAND, layout, RADIUS } from '../src/styles/theme.js';

function noteOn({ fails, inCloud, file }) {
    if (fails) return 'Fails to load';
    if (inCloud) return 'Cloud only';
    return file && 'New';
}

export default function LibraryTile({ photo, checked, onPress }) {
    const note = noteOn(photo);
    return (
        <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.tile}>
            <PictureBox source={photo.asset} side={88} contentFit="cover">
                {photo.inCloud && (
                    <View style={[layout.center, styles.badge, styles.cloud]}>
                        <Icon
                            name={photo.fails ? 'alert' : 'cloud-download-outline'}
                            size={15}
                            color={BRAND.white}
                        />
                    </View>
                )}
                <View style={[layout.center, styles.badge, styles.mark, checked && styles.checked]}>
                    {checked && <Icon name="check" size={16} color={BRAND.white} />}
                </View>
            </PictureBox>
            <Label kind="small" centered>
                {photo.name}
            </Label>
            {note && (
                <Label kind="small" color="quiet" centered>
                    {note}
                </Label>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: '33.3%',
        minWidth: 92,
        alignItems: 'center',
        gap: 2,
        paddingVertical: 6,
        borderRadius: RADIUS.card,
    },
    badge: { position: 'absolute', width: 24, height: 24, borderRadius: 12 },
    cloud: { top: 6, left: 6, backgroundColor: BRAND.ink },
    mark: {
        right: 6,
        bottom: 6,
        borderWidth: 2,
        borderColor: BRAND.white,
        backgroundColor: `${BRAND.ink}66`,
    },
    checked: { backgroundColor: BRAND.raspberry },
});
