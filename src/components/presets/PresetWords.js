import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme.js';
import Label from '../Label.js';

/** A preset's name over its stages, or a template's over what it makes. */
export default function PresetWords({ preset: { name, stages, template } }) {
    const { t } = useTranslation();
    return (
        <View style={layout.fill}>
            <Label kind="strong">{name}</Label>
            <Label kind="small" color="quiet">
                {template
                    ? t(`templates.${template}.about`)
                    : stages.map((stage) => t(`stages.${stage}`)).join(' · ')}
            </Label>
        </View>
    );
}
