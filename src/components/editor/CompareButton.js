import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePipeline } from '../../state/QueueContext.js';
import { toggleComparing, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { BRAND } from '../../styles/theme.js';
import IconButton from '../IconButton.js';

const LONG_PRESS_MS = 200;

/** A press switches between the result and the original. A long press shows it until release. */
export default function CompareButton({ style }) {
    const { t } = useTranslation();
    const changeWorkbench = useChangeWorkbench();
    const isComparing = useWorkbench((state) => state.comparing);
    const comparedPipeline = usePipeline((pipeline) => isComparing && pipeline);
    const isHeldRef = useRef(false);

    // An edit ends the comparison, or its effect would not be visible.
    useEffect(() => {
        if (comparedPipeline) return () => changeWorkbench({ comparing: false });
    }, [comparedPipeline, changeWorkbench]);

    function setHeld(isHeld) {
        if (isHeld !== isHeldRef.current) changeWorkbench({ comparing: isHeld });
        isHeldRef.current = isHeld;
    }

    return (
        <IconButton
            role="switch"
            aria-checked={isComparing}
            icon="compare"
            label={t('editor.compare')}
            color={isComparing ? BRAND.ink : 'text'}
            delayLongPress={LONG_PRESS_MS}
            onPress={() => changeWorkbench(toggleComparing)}
            onLongPress={() => setHeld(true)}
            onPressOut={() => setHeld(false)}
            style={[style, isComparing && styles.checked]}
        />
    );
}

const styles = StyleSheet.create({
    checked: { borderWidth: 2, borderColor: BRAND.ink, backgroundColor: BRAND.mint },
});
