import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { idsNeedingLook, withFirst } from '../../state/batch/batchEntries.js';
import { layout } from '../../styles/theme.js';
import ResultTile, { tileHeight } from './ResultTile.js';
import ReviewBar from './ReviewBar.js';

const LEAST_TILE_WIDTH = 144;
// At each side; it also leaves room for a scroll bar.
const MARGIN = 10;

/**
 * Every result, with those that need a look first. Once a pointer, a finger or the focus has
 * reached the grid, its order holds until the user asks for the new one.
 */
export default function ResultGrid({ entries, isLocked, onShow, onOpen }) {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const list = useRef(null);
    const [room, setRoom] = useState(0);
    const [heldFirst, setHeldFirst] = useState(null);

    const flagged = idsNeedingLook(entries);
    const ordered = withFirst(heldFirst ?? flagged, entries);
    const areFirst = ordered.slice(0, flagged.size).every(({ item }) => flagged.has(item.id));
    const hold = () => setHeldFirst((held) => held ?? flagged);
    if (isLocked && !heldFirst) hold();

    function showFirst() {
        setHeldFirst(flagged);
        list.current.scrollToOffset({ offset: 0, animated: false });
    }

    // A hidden screen measures as empty, and must keep its place in the list.
    const measure = ({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width - 2 * MARGIN);
    const columns = Math.max(1, Math.floor(room / (LEAST_TILE_WIDTH * fontScale)));
    const width = Math.floor(room / columns);
    const height = tileHeight(width, fontScale);

    return (
        <View role="region" aria-label={t('batch.results')} onLayout={measure} style={layout.fill}>
            <ReviewBar entries={entries} onShowFirst={areFirst ? null : showFirst} />
            {room > 0 && (
                <FlatList
                    key={columns}
                    ref={list}
                    data={ordered}
                    numColumns={columns}
                    initialNumToRender={2}
                    maxToRenderPerBatch={1}
                    updateCellsBatchingPeriod={10}
                    windowSize={2}
                    keyExtractor={({ item }) => item.id}
                    getItemLayout={(all, index) => ({
                        index,
                        length: height,
                        offset: height * index,
                    })}
                    onPointerMove={hold}
                    onTouchStart={hold}
                    onScroll={hold}
                    onFocus={hold}
                    contentContainerStyle={styles.tiles}
                    renderItem={({ item: entry }) => (
                        <ResultTile
                            {...entry}
                            width={width}
                            height={height}
                            onShow={onShow}
                            onOpen={onOpen}
                        />
                    )}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { paddingLeft: MARGIN },
});
