import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useCurrentItem } from '../../state/QueueContext.js';
import useQueueActions from '../../state/useQueueActions.js';
import { useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout, themedStyles } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import describeError from '../../utilities/describeError.js';
import Notice from '../Notice.js';
import Toasts from '../Toasts.js';
import FileNotices from './FileNotices.js';
import ItemViewer from './ItemViewer.js';
import PreviewStatus from './PreviewStatus.js';
import ViewBar from './ViewBar.js';

export default function PictureArea({ zoom, isKeyboardOpen }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const id = useCurrentItem((item) => item.id);
    const name = useCurrentItem((item) => item.name);
    const error = useCurrentItem((item) => item.error);
    const hasSource = useCurrentItem((item) => Boolean(item.source));
    const viewer = useWorkbench(({ viewerSize }) => viewerSize);
    const changeWorkbench = useChangeWorkbench();
    const { removeCurrent } = useQueueActions();
    const isLandscape = useFormFactor() === 'landscape';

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
            <FileNotices />
            <PreviewStatus style={isLandscape ? styles.compactStatus : styles.status} />
            <View style={[layout.fill, layout.center]} onLayout={measure}>
                {error ? (
                    <Notice
                        tone="warning"
                        title={t('queue.couldNotOpen', { name })}
                        text={describeError(error, t)}
                        action={{ label: t('editor.removeFailed'), onPress: removeCurrent }}
                        style={styles.failure}
                    />
                ) : (
                    hasSource &&
                    viewer && <ItemViewer key={id} id={id} viewer={viewer} zoom={zoom} />
                )}
                <Toasts style={styles.toasts} />
            </View>
            {!isKeyboardOpen && !error && <ViewBar zoom={zoom} />}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    area: { overflow: 'hidden', backgroundColor: theme.mat },
    status: { marginTop: 6 },
    // Overlaps the viewer's inset, which leaves the picture more height.
    compactStatus: { zIndex: 1, marginTop: 2, marginBottom: -14, pointerEvents: 'none' },
    toasts: { position: 'absolute', top: 0, maxHeight: '100%' },
    failure: { width: '90%', maxWidth: 420 },
}));
