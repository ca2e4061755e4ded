import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useNotices } from '../../state/NoticeContext.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import { useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout, themedStyles } from '../../styles/theme.js';
import Toasts from '../Toasts.js';
import FileNotices from './FileNotices.js';
import ItemViewer from './ItemViewer.js';
import OpenFailure from './OpenFailure.js';
import PreviewStatus from './PreviewStatus.js';
import ViewBar from './ViewBar.js';

const COMPACT_BELOW_HEIGHT = 700;

export default function PictureArea({ zoom, showsViewBar, isKeyboardOpen }) {
    const styles = useStyles();
    const id = useCurrentItem((item) => item.id);
    const name = useCurrentItem((item) => item.name);
    const error = useCurrentItem((item) => item.error);
    const hasSource = useCurrentItem((item) => Boolean(item.source));
    const viewer = useWorkbench(({ viewerSize }) => viewerSize);
    const changeWorkbench = useChangeWorkbench();
    // A warning stays until it is dismissed, so it must not cover a tool's handles.
    const hasWarning = useNotices((notices) => notices.some(({ tone }) => tone === 'warning'));
    const isCompact = useWindowDimensions().height < COMPACT_BELOW_HEIGHT;

    function measure({ nativeEvent }) {
        const { width, height } = nativeEvent.layout;
        // Under another screen the Editor has no size, and keeps its picture.
        if (width > 0 && height > 0) changeWorkbench({ viewerSize: { width, height } });
    }

    return (
        <View
            onTouchStart={() => isKeyboardOpen && Keyboard.dismiss()}
            style={[layout.fill, styles.area]}
        >
            <Toasts style={hasWarning ? styles.dockedToasts : styles.floatingToasts} />
            <FileNotices />
            <PreviewStatus style={isCompact ? styles.compactStatus : styles.status} />
            <View style={layout.fill} onLayout={measure}>
                {error ? (
                    <OpenFailure name={name} error={error} />
                ) : (
                    hasSource &&
                    viewer && <ItemViewer key={id} id={id} viewer={viewer} zoom={zoom} />
                )}
            </View>
            {showsViewBar && !error && <ViewBar zoom={zoom} />}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    area: { overflow: 'hidden', backgroundColor: theme.mat },
    status: { marginTop: 6 },
    // Overlaps the viewer's inset, which leaves the picture more height.
    compactStatus: { zIndex: 1, marginTop: 2, marginBottom: -14, pointerEvents: 'none' },
    dockedToasts: { flexShrink: 1, maxHeight: '60%' },
    floatingToasts: { position: 'absolute', top: 0, zIndex: 2, maxHeight: '75%' },
}));
