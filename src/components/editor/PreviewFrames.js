import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentItem } from '../../state/QueueContext.js';
import { useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import FrameImage from './FrameImage.js';
import useCloseUp from './useCloseUp.js';
import useToolFocus from './useToolFocus.js';

// Layout rounds to whole points, which zooming would magnify; a transform does not.
function placeCloseUp({ region, width, height }, size) {
    return {
        ...size,
        transformOrigin: 'top left',
        transform: [
            { translateX: (region.x / width) * size.width },
            { translateY: (region.y / height) * size.height },
            { scaleX: region.width / width },
            { scaleY: region.height / height },
        ],
    };
}

/** The preview. A new frame loads unseen and then replaces the old, so nothing flickers. */
export default function PreviewFrames({ id, size }) {
    const { t } = useTranslation();
    const name = useCurrentItem((item) => item.name);
    const frames = useWorkbench((state) => state.frames);
    const shownUri = useWorkbench((state) => state.shownUri);
    const isBehind = useWorkbench(({ progress }) => progress !== null);
    const isHidden = useWorkbench((state) => state.hidesFrames);
    const changeWorkbench = useChangeWorkbench();
    const previewRef = useToolFocus();
    const closeUp = useCloseUp(id);
    const [loadedCloseUp, setLoadedCloseUp] = useState(null);
    const showsCloseUp = Boolean(closeUp?.isGood) && loadedCloseUp === closeUp.uri;

    const show = (uri) =>
        changeWorkbench((state) => {
            const at = state.frames.findIndex((frame) => frame.uri === uri);
            return at < 0 ? {} : { frames: state.frames.slice(at), shownUri: uri };
        });

    return (
        <View
            ref={previewRef}
            accessible
            role="img"
            aria-label={t('editor.preview', { name })}
            aria-busy={isBehind || !shownUri || frames.length > 1}
            style={layout.veil}
        >
            {frames.map(({ uri }) => (
                <FrameImage
                    key={uri}
                    uri={uri}
                    isVisible={uri === shownUri && !showsCloseUp && !isHidden}
                    onLoad={() => show(uri)}
                    style={layout.veil}
                />
            ))}
            {closeUp && (
                <FrameImage
                    key={closeUp.uri}
                    uri={closeUp.uri}
                    isVisible={showsCloseUp && !isHidden}
                    onLoad={() => setLoadedCloseUp(closeUp.uri)}
                    style={placeCloseUp(closeUp, size)}
                />
            )}
        </View>
    );
}
