import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    NEXT_BACKING,
    toggleComparing,
    useChangeWorkbench,
    useWorkbench,
} from '../../state/WorkbenchContext.js';
import { LIFT, themedStyles } from '../../styles/theme.js';
import IconButton from '../IconButton.js';
import ZoomLevel from './ZoomLevel.js';

export default function ViewBar({ zoom }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const changeWorkbench = useChangeWorkbench();
    const backing = useWorkbench((state) => NEXT_BACKING[state.backing]);
    return (
        <View style={styles.bar}>
            <IconButton icon="minus" label={t('editor.zoomOut')} onPress={zoom.zoomOut} />
            <ZoomLevel onPress={zoom.showActualPixels} />
            <IconButton icon="plus" label={t('editor.zoomIn')} onPress={zoom.zoomIn} />
            <IconButton icon="fit-to-screen-outline" label={t('editor.fit')} onPress={zoom.fit} />
            <IconButton
                icon="compare"
                label={t('editor.compare')}
                onPressIn={() => changeWorkbench({ comparing: true })}
                onPressOut={() => changeWorkbench({ comparing: false })}
                // A screen reader cannot hold, so its double tap switches.
                accessibilityActions={[{ name: 'activate' }]}
                onAccessibilityAction={() => changeWorkbench(toggleComparing)}
            />
            <IconButton
                icon="checkerboard"
                label={t(`editor.backing.${backing}`)}
                onPress={() => changeWorkbench({ backing })}
            />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: {
        flexDirection: 'row',
        alignSelf: 'center',
        marginBottom: 8,
        paddingHorizontal: 8,
        borderRadius: 22,
        backgroundColor: theme.card,
        boxShadow: LIFT,
    },
}));
