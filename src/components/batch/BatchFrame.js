import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, RADIUS, themedStyles } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import FormScrollView from '../FormScrollView.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Page from '../Page.js';
import Touchable from '../Touchable.js';
import useBackHandler from '../useBackHandler.js';

/**
 * The grid (`children`) with its `options` and `actions` beside it. On an upright phone the options
 * fold into one row, which shows their `gist`; so they do everywhere while `isLocked`.
 */
export default function BatchFrame({ options, gist, actions, isLocked, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const isUpright = useFormFactor() === 'phone';
    const [isUnfolded, setUnfolded] = useState(false);
    if (isLocked && isUnfolded) setUnfolded(false);
    const showsOptions = !isLocked && (isUnfolded || !isUpright);
    useBackHandler(() => setUnfolded(false), isUpright && isUnfolded);

    const fields = showsOptions && (
        <FormScrollView contentContainerStyle={styles.padded}>{options}</FormScrollView>
    );
    const words = (
        <View style={isUpright && layout.fill}>
            <Label kind="strong">{t('batch.options')}</Label>
            <Label kind="small" color="quiet" numberOfLines={2}>
                {gist}
            </Label>
        </View>
    );

    if (!isUpright) {
        return (
            <Page title={t('batch.title')} scrolls={false}>
                <View style={styles.columns}>
                    {children}
                    <View style={styles.side}>
                        {fields || <View style={[layout.fill, styles.padded]}>{words}</View>}
                        <View style={[styles.padded, styles.actions]}>{actions}</View>
                    </View>
                </View>
            </Page>
        );
    }

    const foot = (
        <>
            {!isLocked && (
                <Touchable
                    aria-expanded={isUnfolded}
                    onPress={() => setUnfolded(!isUnfolded)}
                    style={[layout.row, styles.fold]}
                >
                    {words}
                    <Icon name={isUnfolded ? 'chevron-down' : 'chevron-up'} />
                </Touchable>
            )}
            {actions}
        </>
    );
    return (
        <Page title={t('batch.title')} scrolls={false} foot={foot}>
            <View style={[layout.fill, showsOptions && styles.hidden]}>{children}</View>
            {fields}
        </Page>
    );
}

const useStyles = themedStyles((theme) => ({
    columns: { flex: 1, flexDirection: 'row' },
    side: {
        width: 400,
        maxWidth: '50%',
        borderLeftWidth: 1,
        borderColor: theme.line,
        backgroundColor: theme.card,
    },
    padded: { gap: 10, padding: 14 },
    actions: { borderTopWidth: 1, borderColor: theme.line },
    fold: { marginTop: -6, paddingHorizontal: 4, borderRadius: RADIUS.field },
    hidden: { display: 'none' },
}));
