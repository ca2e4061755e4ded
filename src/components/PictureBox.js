import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS } from '../styles/theme.js';
import Checkerboard from './Checkerboard.js';
import Icon from './Icon.js';

/** A small picture on a rounded square of checkerboard. `children` lie over its center. */
export default function PictureBox({ source, side, contentFit = 'contain', error, children }) {
    const borderRadius = Math.min(RADIUS.picture, side / 5);
    return (
        <View
            aria-hidden
            style={[layout.center, styles.box, { width: side, height: side, borderRadius }]}
        >
            <Checkerboard />
            {source && (
                <Image
                    accessibilityLabel=""
                    source={source}
                    contentFit={contentFit}
                    cachePolicy="none"
                    style={layout.veil}
                />
            )}
            {error && <Icon name="image-broken-variant" color="quiet" />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { overflow: 'hidden' },
});
