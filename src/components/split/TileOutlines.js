import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapRect, pixelsTouched } from '../../engine/geometry.js';
import { BRAND, FONTS, layout } from '../../styles/theme.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';
import useTiles from './useTiles.js';

/** Outlines the tiles. Only their numbers take presses, so the picture still zooms and pans. */
export default function TileOutlines({ viewer, toViewer }) {
    const { t } = useTranslation();
    const { tiles, isFresh, toggle } = useTiles();
    return tiles.map(({ key, rect, isKept, fileNumber }, at) => {
        const { x: left, y: top, width, height } = pixelsTouched(mapRect(toViewer, rect), viewer);
        if (width === 0 || height === 0) return null;
        return (
            <View
                key={key}
                style={[
                    styles.outline,
                    !isKept && styles.leftOut,
                    { left, top, width, height, opacity: isFresh ? 1 : 0.4 },
                ]}
            >
                <Touchable
                    role="checkbox"
                    aria-checked={isKept}
                    aria-label={
                        isKept
                            ? t('split.tileAsFile', { number: at + 1, fileNumber })
                            : t('split.tile', { number: at + 1 })
                    }
                    onPress={() => toggle(key)}
                    style={[layout.center, styles.target]}
                >
                    <View style={[layout.center, styles.badge, !isKept && styles.emptyBadge]}>
                        {isKept ? (
                            <Label kind="small" color={BRAND.white} style={styles.number}>
                                {fileNumber}
                            </Label>
                        ) : (
                            <Icon name="plus" size={16} color={BRAND.white} />
                        )}
                    </View>
                </Touchable>
            </View>
        );
    });
}

const styles = StyleSheet.create({
    outline: {
        position: 'absolute',
        borderWidth: 2,
        borderColor: BRAND.raspberry,
        borderRadius: 3,
        boxShadow: `0 0 0 1px ${BRAND.white}`,
        pointerEvents: 'box-none',
    },
    leftOut: { borderColor: BRAND.ink, borderStyle: 'dashed', backgroundColor: '#FFFFFFB3' },
    target: { position: 'absolute', top: -20, left: -20, borderRadius: 22 },
    badge: {
        minWidth: 24,
        minHeight: 24,
        paddingHorizontal: 3,
        borderWidth: 1,
        borderColor: BRAND.white,
        borderRadius: 12,
        backgroundColor: BRAND.raspberry,
    },
    emptyBadge: { backgroundColor: BRAND.ink },
    number: { fontFamily: FONTS.bold },
});
