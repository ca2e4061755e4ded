import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EditorHeader from '../components/editor/EditorHeader.js';
import PanelPane from '../components/editor/PanelPane.js';
import PictureArea from '../components/editor/PictureArea.js';
import StageStrip from '../components/editor/StageStrip.js';
import useBackButton from '../components/editor/useBackButton.js';
import useEditorShortcuts from '../components/editor/useEditorShortcuts.js';
import useZoomControls from '../components/editor/useZoomControls.js';
import Filmstrip from '../components/queue/Filmstrip.js';
import QueuePane from '../components/queue/QueuePane.js';
import useIsKeyboardOpen from '../components/useIsKeyboardOpen.js';
import { layout, themedStyles } from '../styles/theme.js';
import useFormFactor, { usePaneScale } from '../styles/useFormFactor.js';

const QUEUE_WIDTH = 232;
const PANEL_WIDTH = 332;

export default function Editor() {
    const styles = useStyles();
    const formFactor = useFormFactor();
    const paneScale = usePaneScale();
    const zoom = useZoomControls();
    const isKeyboardOpen = useIsKeyboardOpen();
    const [wantsQueue, setWantsQueue] = useState(false);
    const hideQueue = useCallback(() => setWantsQueue(false), []);
    useEditorShortcuts(zoom);

    const isUpright = formFactor === 'phone';
    const isSmall = isUpright || formFactor === 'landscape';
    const queueToggle = isSmall && {
        isOpen: wantsQueue,
        onPress: () => setWantsQueue(!wantsQueue),
    };
    const showsQueue = isSmall && wantsQueue;
    useBackButton(showsQueue && hideQueue);
    const paneStyle = isUpright
        ? styles.below
        : [styles.beside, { width: PANEL_WIDTH * paneScale }];
    const showsBars = !showsQueue && !isKeyboardOpen;
    const strip = showsBars && <StageStrip />;
    const pane = showsQueue ? (
        <QueuePane style={[paneStyle, isUpright && styles.tallQueue]} onSelected={hideQueue} />
    ) : (
        <PanelPane style={paneStyle} />
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <EditorHeader formFactor={formFactor} queueToggle={queueToggle} />
            <SafeAreaView
                role="main"
                edges={isKeyboardOpen ? ['left', 'right'] : ['left', 'right', 'bottom']}
                style={layout.fill}
            >
                {formFactor === 'tablet' && <Filmstrip />}
                <View style={styles.columns}>
                    {formFactor === 'desktop' && (
                        <QueuePane style={[styles.queue, { width: QUEUE_WIDTH * paneScale }]} />
                    )}
                    <View style={layout.fill}>
                        <PictureArea
                            zoom={zoom}
                            showsViewBar={showsBars}
                            isKeyboardOpen={isKeyboardOpen}
                        />
                        {isUpright && pane}
                        {formFactor !== 'tablet' && strip}
                    </View>
                    {!isUpright && pane}
                </View>
                {formFactor === 'tablet' && strip}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles((theme) => ({
    screen: { flex: 1, backgroundColor: theme.card },
    columns: { flex: 1, flexDirection: 'row' },
    queue: { borderRightWidth: 1, borderColor: theme.line },
    beside: { maxWidth: '49%', borderLeftWidth: 1, borderColor: theme.line },
    tallQueue: { flex: 2 },
    below: { flex: 0.85, borderTopWidth: 1, borderColor: theme.line },
}));
