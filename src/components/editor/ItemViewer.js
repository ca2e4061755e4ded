import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { scaledSize } from '../../engine/geometry.js';
import useLivePreview from '../../state/useLivePreview.js';
import { useWorkbench } from '../../state/WorkbenchContext.js';
import { layout, useTheme } from '../../styles/theme.js';
import describeError from '../../utilities/describeError.js';
import { useWheelZoom } from '../../utilities/pointerAndKeys';
import Checkerboard from '../Checkerboard.js';
import Notice from '../Notice.js';
import SubjectProgress from '../subject/SubjectProgress.js';
import ToolOverlay from './ToolOverlay.js';
import { TOOLS } from './tools.js';
import { roomIn } from './viewport.js';
import ZoomablePicture from './ZoomablePicture.js';

/** One item's live picture with the tool in hand. */
export default function ItemViewer({ id, viewer, zoom }) {
    const { t } = useTranslation();
    const theme = useTheme();
    const area = useRef(null);
    const tool = useWorkbench((state) => TOOLS[state.tool]);
    const comparing = useWorkbench((state) => state.comparing);
    const backing = useWorkbench((state) => state.backing);
    const error = useWorkbench((state) => state.previewError);
    const isEmpty = useWorkbench((state) => state.shownUri === null);

    const view = comparing ? 'original' : (tool?.view ?? 'result');
    const retry = useLivePreview(id, view, scaledSize(roomIn(viewer), PixelRatio.get()));
    useWheelZoom(area, zoom.zoomBy);

    return (
        <View ref={area} dataSet={{ overPicture: true }} style={StyleSheet.absoluteFill}>
            <View style={[StyleSheet.absoluteFill, styles.window]}>
                {backing === 'checkerboard' ? (
                    <Checkerboard {...viewer} />
                ) : (
                    <View style={[layout.veil, { backgroundColor: backing }]} />
                )}
                <ZoomablePicture id={id} viewer={viewer} zoomRef={zoom.ref} />
            </View>
            {tool && <ToolOverlay tool={tool} zoom={zoom} />}
            {isEmpty && !error && (
                <ActivityIndicator
                    aria-label={t('editor.working')}
                    size="large"
                    color={theme.accent}
                    style={layout.veil}
                />
            )}
            <SubjectProgress />
            {error && (
                <Notice
                    tone="warning"
                    text={describeError(error, t)}
                    action={{ label: t('editor.retry'), onPress: retry }}
                    style={styles.error}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    window: { overflow: 'hidden' },
    error: { position: 'absolute', left: 16, right: 16, bottom: 8 },
});
