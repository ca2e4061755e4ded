import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import appConfig from '../../../app.json';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Hint from '../Hint.js';
import Label from '../Label.js';

export default function AboutCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card title={t('about.title')}>
            <Label>{t('about.privacy')}</Label>
            <View style={layout.wrap}>
                <View style={layout.grow}>
                    <Hint>{t('about.version', { version: appConfig.expo.version })}</Hint>
                </View>
                <Button
                    kind="link"
                    label={t('about.licenses')}
                    onPress={() => navigation.navigate('Licenses')}
                />
            </View>
        </Card>
    );
}
