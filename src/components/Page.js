import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BRAND, layout, themedStyles } from '../styles/theme.js';
import { usePaneScale } from '../styles/useFormFactor.js';
import { useScreenFocus } from '../utilities/focus';
import FormScrollView from './FormScrollView.js';
import Header from './Header.js';
import HeaderIcon from './HeaderIcon.js';
import Label from './Label.js';
import Toasts from './Toasts.js';

const MAX_WIDTH = 600;

/** A screen with a Back button, a column that scrolls unless it brings its own list, and a `foot`. */
export default function Page({ title, actions, foot, scrolls = true, hasToasts = true, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const titleRef = useScreenFocus();
    const columnStyle = [styles.column, { maxWidth: MAX_WIDTH * usePaneScale() }];
    return (
        <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={navigation.goBack}
            style={styles.page}
        >
            <Header
                start={
                    <HeaderIcon
                        icon="arrow-left"
                        label={t('common.back')}
                        onPress={navigation.goBack}
                    />
                }
                end={actions}
            >
                <Label
                    ref={titleRef}
                    kind="title"
                    color={BRAND.white}
                    centered
                    style={styles.title}
                >
                    {title}
                </Label>
            </Header>
            <SafeAreaView
                role="main"
                edges={foot ? ['left', 'right'] : ['left', 'right', 'bottom']}
                style={layout.fill}
            >
                {scrolls ? (
                    <FormScrollView contentContainerStyle={columnStyle}>{children}</FormScrollView>
                ) : (
                    children
                )}
                {hasToasts && <Toasts />}
                {foot && (
                    <SafeAreaView edges={['bottom']} style={styles.foot}>
                        <ScrollView
                            alwaysBounceVertical={false}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={[columnStyle, layout.stack]}
                        >
                            {foot}
                        </ScrollView>
                    </SafeAreaView>
                )}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles((theme) => ({
    page: { flex: 1, backgroundColor: theme.page },
    column: { width: '100%', alignSelf: 'center', gap: 12, padding: 14 },
    title: { flexShrink: 1 },
    foot: {
        maxHeight: '50%',
        borderTopWidth: 1,
        borderColor: theme.line,
        backgroundColor: theme.card,
    },
}));
