import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { layout, themedStyles } from '../styles/theme.js';
import describeError from '../utilities/describeError.js';
import { useScreenFocus } from '../utilities/focus';
import Button from './Button.js';
import Header from './Header.js';
import Label from './Label.js';
import Notice from './Notice.js';
import Wordmark from './Wordmark.js';

/** Replaces a screen that threw `error` while rendering. */
export default function ScreenError({ error, resetErrorBoundary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const titleRef = useScreenFocus();
    return (
        <View style={styles.screen}>
            <Header start={<Wordmark />} />
            <ScrollView role="main" contentContainerStyle={[layout.grow, styles.column]}>
                <Label ref={titleRef} kind="heading" centered>
                    {t('crash.title')}
                </Label>
                <Label centered>{t('crash.text')}</Label>
                <Notice tone="warning" text={describeError(error, t)} />
                <Button kind="primary" label={t('editor.retry')} onPress={resetErrorBoundary} />
                {navigation.canGoBack() && (
                    <Button kind="link" label={t('common.back')} onPress={navigation.goBack} />
                )}
            </ScrollView>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    screen: { flex: 1, backgroundColor: theme.page },
    column: {
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: 440,
        gap: 14,
        padding: 20,
    },
}));
