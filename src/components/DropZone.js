import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportError } from '../state/NoticeContext.js';
import { useServices } from '../state/ServicesContext.js';
import useImport from '../state/useImport.js';
import { BRAND, layout, RADIUS } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';

/** Takes files that are dropped or pasted anywhere, and lights up while they hover. */
export default function DropZone() {
    const { t } = useTranslation();
    const { incoming } = useServices();
    const { receive } = useImport();
    const report = useReportError();
    const [isHovering, setHovering] = useState(false);

    // Before the first paint: without a listener, the browser opens a dropped file itself.
    useLayoutEffect(
        () => incoming.subscribe({ onHover: setHovering, onArrive: receive, onError: report }),
        [incoming, receive, report],
    );

    if (!isHovering) return null;
    return (
        <View style={[layout.veil, styles.wash]}>
            <View style={[layout.fill, layout.center, styles.target]}>
                <Icon name="tray-arrow-down" size={56} color={BRAND.ink} />
                <Label kind="title" color={BRAND.ink} centered>
                    {t('start.dropNow')}
                </Label>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    wash: { padding: 20, backgroundColor: `${BRAND.mint}E6` },
    target: {
        gap: 12,
        borderWidth: 3,
        borderStyle: 'dashed',
        borderColor: BRAND.ink,
        borderRadius: RADIUS.picture,
    },
});
