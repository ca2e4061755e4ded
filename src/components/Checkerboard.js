import { Image } from 'expo-image';
import range from 'lodash/range.js';
import { memo } from 'react';
import { View } from 'react-native';
import { layout, themedStyles } from '../styles/theme.js';

const TILE = require('../../assets/backgrounds/checkerboard.png');
const TILE_SIDE = 512;

/** Fills its parent, which is no larger than `width` × `height`. */
function Checkerboard({ width = TILE_SIDE, height = TILE_SIDE }) {
    const styles = useStyles();
    return (
        <View aria-hidden style={[layout.veil, styles.board]}>
            {range(0, height, TILE_SIDE).flatMap((top) =>
                range(0, width, TILE_SIDE).map((left) => (
                    <Image
                        key={`${left} ${top}`}
                        accessibilityLabel=""
                        source={TILE}
                        style={[styles.tile, { left, top }]}
                    />
                )),
            )}
        </View>
    );
}

// In a browser, each render of an Image forces a layout.
export default memo(Checkerboard);

const useStyles = themedStyles((theme) => ({
    board: { overflow: 'hidden', backgroundColor: theme.isDark ? '#3C3C3C' : '#FFFFFF' },
    tile: { position: 'absolute', width: TILE_SIDE, height: TILE_SIDE },
}));
