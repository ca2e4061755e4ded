import xor from 'lodash/xor.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isInUse } from '../../engine/pipeline.js';
import { LOOK_STAGES } from '../../state/presets/look.js';
import { useFontScale } from '../../styles/fontScale';
import { BRAND, layout, RADIUS, themedStyles } from '../../styles/theme.js';
import FieldError from '../FieldError.js';
import Hint from '../Hint.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

const MIN_CHOICE_WIDTH = 140;

// A turn or a flip usually sets one picture right, so it travels only when asked to.
const stagesToOffer = (pipeline) =>
    LOOK_STAGES.filter((stage) => stage !== 'transform' && isInUse(pipeline, stage));

/** A form's `stages` field. It starts with those that `pipeline` uses. */
export default function StageChoices({ control, pipeline }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const flexBasis = MIN_CHOICE_WIDTH * useFontScale();
    const { field, fieldState } = useController({
        control,
        name: 'stages',
        defaultValue: stagesToOffer(pipeline),
        rules: { required: t('presets.stagesNeeded') },
    });

    return (
        <View role="group" aria-label={t('editor.stages')} style={styles.field}>
            <Label>{t('editor.stages')}</Label>
            <FieldError message={fieldState.error?.message} />
            <View style={[layout.wrap, styles.field]}>
                {LOOK_STAGES.map((stage) => {
                    const checked = field.value.includes(stage);
                    const color = checked ? BRAND.ink : 'text';
                    return (
                        <Touchable
                            key={stage}
                            role="checkbox"
                            aria-checked={checked}
                            onPress={() => field.onChange(xor(field.value, [stage]))}
                            style={[
                                layout.row,
                                styles.choice,
                                { flexBasis },
                                checked && styles.checked,
                            ]}
                        >
                            <Icon
                                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                                size={20}
                                color={color}
                            />
                            <Label color={color} style={styles.name}>
                                {t(`stages.${stage}`)}
                            </Label>
                        </Touchable>
                    );
                })}
            </View>
            <Hint>{t('presets.staysBehind')}</Hint>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    field: { gap: 6 },
    choice: {
        flexGrow: 1,
        flexShrink: 1,
        alignSelf: 'stretch',
        gap: 6,
        paddingHorizontal: 8,
        borderRadius: RADIUS.card,
        backgroundColor: theme.well,
    },
    checked: { backgroundColor: BRAND.mint },
    name: { flexShrink: 1 },
}));
