import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

/** One license, which expands to its `components` with their copyright notices, and its `text`. */
export default function LicenseCard({ name, text, components }) {
    const { t } = useTranslation();
    const [isExpanded, setExpanded] = useState(false);
    return (
        <Card label={name}>
            <Touchable
                aria-expanded={isExpanded}
                onPress={() => setExpanded(!isExpanded)}
                style={layout.row}
            >
                <View style={layout.fill}>
                    <Label kind="strong">{name}</Label>
                    <Label kind="small" color="quiet">
                        {t('about.componentCount', { count: components.length })}
                    </Label>
                </View>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            </Touchable>
            {isExpanded && (
                <View lang="en" style={[layout.stack, styles.details]}>
                    {components.map((component) => (
                        <View key={component.name}>
                            <Label>{component.name}</Label>
                            <Label kind="small" color="quiet" selectable>
                                {component.notice}
                            </Label>
                        </View>
                    ))}
                    {text.split(/\n\s*\n/).map((paragraph, index) => (
                        <Label key={index} kind="small" selectable>
                            {paragraph}
                        </Label>
                    ))}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    details: { paddingVertical: 8 },
});
