import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { BRAND, layout, RADIUS, SCRIM, themedStyles } from '../styles/theme.js';
import { usePaneScale } from '../styles/useFormFactor.js';
import { captureFocus } from '../utilities/focus';
import Button from './Button.js';
import DialogWindow from './DialogWindow';
import FormScrollView from './FormScrollView.js';
import Label from './Label.js';
import useBackHandler from './useBackHandler.js';

const MAX_WIDTH = 440;

/** Shown while it is rendered. `confirm` holds the props of its main button, if it has one. */
export default function Dialog({ title, text, confirm, closeLabel, onClose, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const maxWidth = MAX_WIDTH * usePaneScale();
    useBackHandler(onClose);
    // Captured during render, before an `autoFocus` field takes focus.
    const [restoreFocus] = useState(captureFocus);
    useEffect(() => restoreFocus, [restoreFocus]);
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const isScrollable = contentHeight > viewportHeight + 1;

    return (
        <DialogWindow aria-label={title} onRequestClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={[layout.center, styles.scrim]}>
                <View style={[styles.dialog, { maxWidth }]}>
                    <View style={styles.stripes} />
                    <View
                        style={layout.shrink}
                        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                    >
                        <FormScrollView
                            tabIndex={0}
                            onContentSizeChange={(width, height) => setContentHeight(height)}
                            contentContainerStyle={styles.content}
                            style={styles.scroller}
                        >
                            <Label kind="title">{title}</Label>
                            {text && <Label>{text}</Label>}
                            {children}
                        </FormScrollView>
                    </View>
                    <View style={[layout.wrap, styles.buttons, isScrollable && styles.divided]}>
                        <Button
                            label={closeLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
                            onPress={onClose}
                            style={layout.grow}
                        />
                        {confirm && <Button kind="primary" {...confirm} style={layout.grow} />}
                    </View>
                </View>
            </KeyboardAvoidingView>
        </DialogWindow>
    );
}

const useStyles = themedStyles((theme) => ({
    scrim: { flex: 1, backgroundColor: SCRIM },
    dialog: {
        width: '92%',
        maxHeight: '86%',
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: theme.card,
    },
    stripes: {
        height: 22,
        borderBottomWidth: 6,
        borderColor: BRAND.mint,
        backgroundColor: BRAND.raspberry,
    },
    scroller: { borderRadius: 14, outlineOffset: -5 },
    content: { gap: 12, padding: 20, paddingBottom: 10 },
    buttons: { padding: 20, paddingTop: 10, borderTopWidth: 1, borderColor: 'transparent' },
    divided: { borderColor: theme.line },
}));
