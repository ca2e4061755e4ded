import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SETTINGS } from '../../engine/settings.js';
import { NAME_PARTS, unknownPartOf } from '../../state/batch/namePattern.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Card from '../Card.js';
import FieldError from '../FieldError.js';
import Hint from '../Hint.js';
import Input from '../Input.js';

export default function NamePatternField({ value, example, onChange }) {
    const { t } = useTranslation();
    const label = t('batch.namePattern');
    const unknown = unknownPartOf(value);
    const append = (part) => onChange(`${value}${/(^|[\s_.-])$/.test(value) ? '' : '-'}{${part}}`);

    return (
        <Card title={label}>
            <Input
                label={label}
                value={value}
                invalid={Boolean(unknown)}
                maxLength={SETTINGS['output.namePattern'].maxLength}
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={onChange}
            />
            <FieldError message={unknown && t('batch.unknownPart', { part: unknown })} />
            <View style={layout.wrap}>
                {NAME_PARTS.map((part) => (
                    <Button
                        key={part}
                        kind="link"
                        icon="plus"
                        label={t(`batch.nameParts.${part}`)}
                        disabled={value.includes(`{${part}}`)}
                        onPress={() => append(part)}
                        style={styles.part}
                    />
                ))}
            </View>
            <Hint>{t('batch.example', { name: example })}</Hint>
        </Card>
    );
}

const styles = StyleSheet.create({
    part: { gap: 2, paddingHorizontal: 4 },
});
