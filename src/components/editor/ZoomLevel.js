import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { shownFrame, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';
import { frameToViewer } from './viewport.js';

function percentOf(state) {
    const frame = shownFrame(state);
    if (!frame) return 100;
    return Math.round(
        frameToViewer(frame, state.viewerSize, state.zoom)[0] * PixelRatio.get() * 100,
    );
}

export default function ZoomLevel({ style, onPress }) {
    const { t } = useTranslation();
    const level = t('units.percent', { value: useWorkbench(percentOf) });
    return (
        <Touchable
            tooltip={t('shortcuts.actualPixels')}
            aria-label={t('editor.zoomLevel', { level })}
            onPress={onPress}
            style={[layout.center, styles.level, style]}
        >
            <Label kind="strong">{level}</Label>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    level: { minWidth: 56 },
});
