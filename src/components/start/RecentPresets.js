import { useNavigation } from '@react-navigation/native';
import union from 'lodash/union.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePresets } from '../../state/PresetsContext.js';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import PresetWords from '../presets/PresetWords.js';
import Touchable from '../Touchable.js';

const MOST_SHOWN = 3;

/** Choosing one puts it on the pictures that come next, however they come. */
export default function RecentPresets() {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { recent, chosen, choose } = usePresets();
    const styles = useStyles();
    const shown = union(recent.slice(0, MOST_SHOWN), chosen && [chosen]);

    return (
        <View role="group" aria-label={t('presets.recent')} style={layout.stack}>
            <Label kind="heading">{t('presets.recent')}</Label>
            {shown.map((preset) => {
                const isChosen = preset === chosen;
                return (
                    <Touchable
                        key={preset.id}
                        role="checkbox"
                        aria-checked={isChosen}
                        onPress={() => choose(isChosen ? null : preset)}
                        style={[styles.card, isChosen && styles.chosen]}
                    >
                        <View style={layout.row}>
                            <PresetWords preset={preset} />
                            <Icon
                                name={isChosen ? 'check-circle' : 'chevron-right'}
                                color={isChosen ? 'accent' : 'text'}
                            />
                        </View>
                        {isChosen && <Label color="accent">{t('presets.chosen')}</Label>}
                    </Touchable>
                );
            })}
            {shown.length === 0 && (
                <Touchable onPress={() => navigate('Presets')} style={[layout.row, styles.card]}>
                    <Label style={layout.fill}>{t('presets.noneRecent')}</Label>
                    <Icon name="chevron-right" />
                </Touchable>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    card: {
        gap: 4,
        padding: 12,
        borderWidth: 2,
        borderColor: theme.card,
        borderRadius: RADIUS.card,
        backgroundColor: theme.card,
    },
    chosen: { borderColor: theme.accent },
}));
