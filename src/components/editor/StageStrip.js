import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { opening, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout, themedStyles } from '../../styles/theme.js';
import { createArrowKeyHandler } from '../../utilities/pointerAndKeys';
import { PANELS } from '../panels/index.js';
import OverflowCue from './OverflowCue.js';
import StageTab from './StageTab.js';

const PADDING = 6;

/** The stage tabs. Where they overflow, the open one is scrolled to the center. */
export default function StageStrip() {
    const { t } = useTranslation();
    const styles = useStyles();
    const changeWorkbench = useChangeWorkbench();
    const openPanelId = useWorkbench((state) => state.panel);
    const isMotionReduced = useReducedMotion();
    const scrollerRef = useRef(null);
    const tabListRef = useRef(null);
    const openTabRef = useRef(null);
    const [viewportWidth, setViewportWidth] = useState(0);
    const [contentWidth, setContentWidth] = useState(0);
    const [scrollOffset, setScrollOffset] = useState(0);

    useEffect(() => {
        if (viewportWidth === 0) return;
        openTabRef.current?.measureLayout(tabListRef.current, (left, top, width) => {
            const x = Math.max(0, left + (width - viewportWidth) / 2);
            scrollerRef.current?.scrollTo({ x, animated: !isMotionReduced });
        });
    }, [openPanelId, viewportWidth, isMotionReduced]);

    const handleArrowKey = createArrowKeyHandler({
        role: 'tab',
        onMove: (index) => changeWorkbench(opening(PANELS[index])),
    });

    return (
        <View style={styles.strip}>
            <ScrollView
                ref={scrollerRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={100}
                contentContainerStyle={layout.grow}
                onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
                onContentSizeChange={(width) => setContentWidth(width)}
                onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
            >
                <View
                    ref={tabListRef}
                    role="tablist"
                    aria-label={t('editor.stages')}
                    onKeyDown={handleArrowKey}
                    style={styles.tabs}
                >
                    {PANELS.map((panel) => {
                        const { id, Tab = StageTab } = panel;
                        const ref = id === openPanelId ? openTabRef : null;
                        return <Tab key={id} ref={ref} panel={panel} />;
                    })}
                </View>
            </ScrollView>
            {scrollOffset > PADDING && <OverflowCue side="left" />}
            {scrollOffset < contentWidth - viewportWidth - PADDING && <OverflowCue side="right" />}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    strip: { borderTopWidth: 1, borderColor: theme.line },
    tabs: { flexDirection: 'row', flexGrow: 1, gap: 2, padding: PADDING },
}));
