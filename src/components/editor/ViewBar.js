import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NEXT_BACKING, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { LIFT, themedStyles, TOUCH_TARGET } from '../../styles/theme.js';
import Deferred from '../Deferred.js';
import IconButton from '../IconButton.js';
import CompareButton from './CompareButton.js';
import ZoomLevel from './ZoomLevel.js';

export default function ViewBar({ zoom }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const changeWorkbench = useChangeWorkbench();
    const backing = useWorkbench((state) => NEXT_BACKING[state.backing]);
    return (
        <View style={styles.bar}>
            <Deferred>
                <IconButton
                    icon="minus"
                    label={t('editor.zoomOut')}
                    onPress={zoom.zoomOut}
                    style={styles.button}
                />
                <ZoomLevel onPress={zoom.showActualPixels} style={styles.button} />
                <IconButton
                    icon="plus"
                    label={t('editor.zoomIn')}
                    onPress={zoom.zoomIn}
                    style={styles.button}
                />
                <IconButton
                    icon="fit-to-screen-outline"
                    label={t('editor.fit')}
                    onPress={zoom.fit}
                    style={styles.button}
                />
                <CompareButton style={styles.button} />
                <IconButton
                    icon="checkerboard"
                    label={t(`editor.backing.${backing}`)}
                    onPress={() => changeWorkbench({ backing })}
                    style={styles.button}
                />
            </Deferred>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: {
        flexDirection: 'row',
        alignSelf: 'center',
        minHeight: TOUCH_TARGET,
        marginBottom: 8,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: theme.card,
        boxShadow: LIFT,
    },
    button: { borderRadius: TOUCH_TARGET / 2 },
}));
