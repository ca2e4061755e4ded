import partition from 'lodash/partition.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { isFlagged } from '../../state/batch/batchEntries.js';
import { useFontScale } from '../../styles/fontScale';
import { layout } from '../../styles/theme.js';
import { createArrowKeyHandler } from '../../utilities/pointerAndKeys';
import Button from '../Button.js';
import useVisibleItems from '../queue/useVisibleItems.js';
import FlaggedMenuButton from './FlaggedMenuButton.js';
import ResultTile, { tileHeight } from './ResultTile.js';
import ReviewBar from './ReviewBar.js';

const LEAST_TILE_WIDTH = 144;
// At each side; it also leaves room for a scroll bar.
const MARGIN = 10;

/**
 * Every result, with those that need a look first. Once a pointer, a finger or the focus has
 * reached the grid, its order holds until the user asks for the new one.
 */
export default function ResultGrid({ entries, isLocked, onOpen, onSave }) {
    const { t } = useTranslation();
    const fontScale = useFontScale();
    const onViewableItemsChanged = useVisibleItems();
    const list = useRef(null);
    const [room, setRoom] = useState(0);
    const [pinnedIds, setPinnedIds] = useState(null);

    const flaggedIds = new Set(entries.filter(isFlagged).map(({ id }) => id));
    const leadingIds = pinnedIds ?? flaggedIds;
    const ordered = partition(entries, ({ id }) => leadingIds.has(id)).flat();
    const areFlaggedFirst = [...flaggedIds].every((id) => leadingIds.has(id));
    const pinOrder = () => setPinnedIds((pinned) => pinned ?? flaggedIds);
    if (isLocked && !pinnedIds) pinOrder();

    function showFlaggedFirst() {
        setPinnedIds(flaggedIds);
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
            <ReviewBar entries={entries} isLocked={isLocked}>
                {!areFlaggedFirst && (
                    <Button kind="link" label={t('batch.showFirst')} onPress={showFlaggedFirst} />
                )}
                {areFlaggedFirst && flaggedIds.size > 0 && !isLocked && (
                    <FlaggedMenuButton
                        entries={entries}
                        onMenuOpen={showFlaggedFirst}
                        onOpen={onOpen}
                        onSave={onSave}
                    />
                )}
            </ReviewBar>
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
                    onViewableItemsChanged={onViewableItemsChanged}
                    getItemLayout={(all, index) => ({
                        index,
                        length: height,
                        offset: height * index,
                    })}
                    onPointerMove={pinOrder}
                    onTouchStart={pinOrder}
                    onScroll={pinOrder}
                    onFocus={pinOrder}
                    onKeyDown={createArrowKeyHandler({
                        role: 'button',
                        columnCount: columns,
                        wraps: false,
                    })}
                    contentContainerStyle={styles.tiles}
                    renderItem={({ item: entry }) => (
                        <ResultTile
                            {...entry}
                            width={width}
                            height={height}
                            isTabStop={entry === ordered[0]}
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
