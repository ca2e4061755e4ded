import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import FormScrollView from '../FormScrollView.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Page from '../Page.js';
import SidePanePage from '../SidePanePage.js';
import Touchable from '../Touchable.js';
import useBackHandler from '../useBackHandler.js';

/**
 * The grid (`children`) with its `options` and `actions` beside it. On an upright phone the options
 * fold into one row, which shows their `gist`; so they do everywhere while `isLocked`.
 */
export default function BatchFrame({ options, gist, actions, isLocked, children }) {
    const { t } = useTranslation();
    const isUpright = useFormFactor() === 'phone';
    const [isUnfolded, setUnfolded] = useState(false);
    if (isLocked && isUnfolded) setUnfolded(false);
    const showsOptions = !isLocked && (isUnfolded || !isUpright);
    useBackHandler(() => setUnfolded(false), isUpright && isUnfolded);

    const words = (
        <View style={isUpright && layout.fill}>
            <Label kind="strong">{t('batch.options')}</Label>
            <Label kind="small" color="quiet">
                {gist}
            </Label>
        </View>
    );

    if (!isUpright) {
        return (
            <SidePanePage
                title={t('batch.title')}
                fields={showsOptions ? options : words}
                actions={actions}
            >
                {children}
            </SidePanePage>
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
            {showsOptions && (
                <FormScrollView contentContainerStyle={styles.padded}>{options}</FormScrollView>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    padded: { gap: 10, padding: 14 },
    fold: { marginTop: -6, paddingHorizontal: 4, borderRadius: RADIUS.field },
    hidden: { display: 'none' },
});
