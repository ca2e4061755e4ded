import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInUse } from '../../engine/pipeline.js';
import { usePipeline } from '../../state/QueueContext.js';
import { opening, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { BRAND, FONTS, layout, RADIUS } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import { getRovingTabIndex } from '../../utilities/pointerAndKeys';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

export default function StageTab({ ref, panel }) {
    const { t } = useTranslation();
    const changeWorkbench = useChangeWorkbench();
    const isOpen = useWorkbench((state) => state.panel === panel.id);
    const isUsed = usePipeline((pipeline) => panel.stages.some((name) => isInUse(pipeline, name)));
    const isInline = useFormFactor() === 'landscape';
    const stage = t(`panels.${panel.id}`);
    const color = isOpen ? BRAND.ink : 'text';
    return (
        <Touchable
            ref={ref}
            role="tab"
            tabIndex={getRovingTabIndex(isOpen)}
            aria-selected={isOpen}
            aria-label={isUsed ? t('editor.stageInUse', { stage }) : stage}
            onPress={() => changeWorkbench(opening(panel))}
            style={[layout.center, styles.tab, isInline && styles.inline, isOpen && styles.open]}
        >
            <View>
                <Icon name={panel.icon} size={24} color={color} />
                {isUsed && (
                    <View style={[layout.center, styles.badge, isInline && styles.inlineBadge]}>
                        <Icon name="check-bold" size={10} color={BRAND.white} />
                    </View>
                )}
            </View>
            <Label kind="small" color={color} style={isOpen && styles.bold}>
                {stage}
            </Label>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tab: {
        flexGrow: 1,
        minWidth: 64,
        gap: 2,
        paddingHorizontal: 8,
        paddingVertical: 7,
        borderRadius: RADIUS.card,
    },
    inline: { flexDirection: 'row', gap: 10, paddingHorizontal: 10, paddingVertical: 4 },
    inlineBadge: { top: -6, right: -8 },
    open: { backgroundColor: BRAND.mint },
    bold: { fontFamily: FONTS.bold },
    badge: {
        position: 'absolute',
        top: -3,
        right: -14,
        width: 15,
        height: 15,
        borderRadius: 8,
        backgroundColor: BRAND.raspberry,
    },
});
