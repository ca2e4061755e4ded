import clamp from 'lodash/clamp.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, LIFT, RADIUS, SCRIM, themedStyles } from '../styles/theme.js';
import useFormFactor, { usePaneScale } from '../styles/useFormFactor.js';
import { createArrowKeyHandler } from '../utilities/pointerAndKeys';
import Button from './Button.js';
import DialogWindow from './DialogWindow';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable from './Touchable.js';
import useBackHandler from './useBackHandler.js';

const POPOVER_WIDTH = 264;
const GAP = 8;

/** The style that puts a popover under `anchor`, or over it in the lower half of `window`. */
function positionPopover(anchor, window, width) {
    const preferredLeft = anchor.left < window.width / 2 ? anchor.left : anchor.right - width;
    const left = clamp(preferredLeft, GAP, window.width - width - GAP);
    const isBelow = anchor.top < window.height / 2;
    const offset = GAP + (isBelow ? anchor.bottom : window.height - anchor.top);
    const maxHeight = window.height - offset - GAP;
    return { left, width, maxHeight, [isBelow ? 'top' : 'bottom']: offset };
}

/**
 * A list of actions: a popover at the `anchor` rectangle in a large window, else a bottom sheet.
 * `onSelect` gets the chosen entry, or nothing on cancel.
 */
export default function Menu({ title, entries, anchor, onSelect }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const popoverWidth = POPOVER_WIDTH * usePaneScale();
    const isPopover = ['tablet', 'desktop'].includes(useFormFactor()) && anchor !== null;
    const cancelMenu = () => onSelect();
    useBackHandler(cancelMenu);
    const frameStyle = isPopover
        ? [styles.popover, positionPopover(anchor, window, popoverWidth)]
        : [styles.sheet, { paddingBottom: insets.bottom }];

    return (
        <DialogWindow aria-label={title ?? t('editor.menu')} onRequestClose={cancelMenu}>
            <View style={styles.window}>
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={(event) => {
                        // Else a browser follows the touch with a click on what lies beneath.
                        event.preventDefault();
                        cancelMenu();
                    }}
                    style={[StyleSheet.absoluteFill, !isPopover && styles.scrim]}
                />
                <View
                    onKeyDown={createArrowKeyHandler({ role: 'button' })}
                    style={[styles.frame, frameStyle]}
                >
                    <ScrollView contentContainerStyle={styles.list}>
                        {title && !isPopover && (
                            <Label kind="heading" style={styles.title}>
                                {title}
                            </Label>
                        )}
                        {entries.map((entry) => {
                            const color = entry.destructive ? 'accent' : 'text';
                            return (
                                <Touchable
                                    key={entry.label}
                                    onPress={() => onSelect(entry)}
                                    style={[layout.row, styles.entry]}
                                >
                                    {entry.icon && <Icon name={entry.icon} color={color} />}
                                    <Label color={color} style={layout.fill}>
                                        {entry.label}
                                    </Label>
                                </Touchable>
                            );
                        })}
                        {!isPopover && (
                            <Button
                                label={t('common.cancel')}
                                onPress={cancelMenu}
                                style={styles.cancel}
                            />
                        )}
                    </ScrollView>
                </View>
            </View>
        </DialogWindow>
    );
}

const useStyles = themedStyles((theme) => ({
    window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    scrim: { backgroundColor: SCRIM },
    frame: { backgroundColor: theme.card, boxShadow: LIFT },
    popover: {
        position: 'absolute',
        borderWidth: 1,
        borderColor: theme.line,
        borderRadius: RADIUS.card,
    },
    sheet: {
        width: '100%',
        maxWidth: 480,
        maxHeight: '86%',
        paddingTop: 6,
        borderTopLeftRadius: RADIUS.picture,
        borderTopRightRadius: RADIUS.picture,
    },
    list: { padding: 6 },
    title: { paddingHorizontal: 14, paddingVertical: 10 },
    entry: { gap: 14, paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADIUS.field },
    cancel: { margin: 10 },
}));
