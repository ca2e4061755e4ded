import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInUse } from '../../engine/pipeline.js';
import { usePipeline } from '../../state/QueueContext.js';
import { opening, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { BRAND, FONTS, layout, RADIUS } from '../../styles/theme.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

export default function StageTab({ panel }) {
    const { t } = useTranslation();
    const changeWorkbench = useChangeWorkbench();
    const isOpen = useWorkbench((state) => state.panel === panel.id);
    const isUsed = usePipeline((pipeline) => panel.stages.some((name) => isInUse(pipeline, name)));
    const stage = t(`panels.${panel.id}`);
    const color = isOpen ? BRAND.ink : 'text';
    return (
        <Touchable
            role="tab"
            aria-selected={isOpen}
            aria-label={isUsed ? t('editor.stageInUse', { stage }) : stage}
            onPress={() => changeWorkbench(opening(panel))}
            style={[layout.center, styles.tab, isOpen && styles.open]}
        >
            <View>
                <Icon name={panel.icon} size={24} color={color} />
                {isUsed && (
                    <View style={[layout.center, styles.badge]}>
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
        maxWidth: 260,
        gap: 2,
        paddingHorizontal: 8,
        paddingVertical: 7,
        borderRadius: RADIUS.card,
    },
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
