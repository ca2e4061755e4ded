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

const MAX_LENGTH = SETTINGS['output.namePattern'].maxLength;

const appendPart = (pattern, part) =>
    `${pattern}${/(^|[\s_.-])$/.test(pattern) ? '' : '-'}{${part}}`;

const canAppendPart = (pattern, part) =>
    !pattern.includes(`{${part}}`) && appendPart(pattern, part).length <= MAX_LENGTH;

export default function NamePatternField({ value, example, onChange }) {
    const { t } = useTranslation();
    const label = t('batch.namePattern');
    const unknown = unknownPartOf(value);

    return (
        <Card title={label}>
            <Input
                label={label}
                value={value}
                invalid={Boolean(unknown)}
                maxLength={MAX_LENGTH}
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
                        disabled={!canAppendPart(value, part)}
                        onPress={() => onChange(appendPart(value, part))}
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
