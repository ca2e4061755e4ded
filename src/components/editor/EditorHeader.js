import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsBatch from '../../state/batch/useIsBatch.js';
import { useCurrentItem, useQueueStore } from '../../state/QueueContext.js';
import { canBeSaved } from '../../state/queueReducer.js';
import useQueueActions from '../../state/useQueueActions.js';
import { toFontSize } from '../../styles/fontScale';
import { BRAND, RADIUS } from '../../styles/theme.js';
import { useScreenFocus } from '../../utilities/focus';
import { hasKeyboard } from '../../utilities/pointerAndKeys';
import Button from '../Button.js';
import FileName from '../FileName.js';
import Header from '../Header.js';
import HeaderIcon from '../HeaderIcon.js';
import ApplyToAllDialog from '../presets/ApplyToAllDialog.js';
import SavePresetDialog from '../presets/SavePresetDialog.js';
import useMenu from '../useMenu.js';
import Wordmark from '../Wordmark.js';
import QueueToggle from './QueueToggle.js';
import ShortcutsDialog from './ShortcutsDialog.js';

// How many actions get an icon of their own. The others go into the menu.
const ICONS_SHOWN = { phone: 1, landscape: 2, tablet: 3, desktop: Infinity };

/** `queueToggle` is `{ isOpen, onPress }` where the queue has no place of its own. */
export default function EditorHeader({ formFactor, queueToggle }) {
    const { t } = useTranslation();
    const { navigate, goBack } = useNavigation();
    const isTouchUp = useRoute().name === 'TouchUp';
    const { dispatch } = useQueueStore();
    const { removeCurrent } = useQueueActions();
    const titleRef = useScreenFocus();
    const showMenu = useMenu();
    const [{ Dialog }, show] = useState({});
    const isBatch = useIsBatch();
    const name = useCurrentItem((item) => item.name);
    const canUndo = useCurrentItem(({ past }) => past.length > 0);
    const canRedo = useCurrentItem(({ future }) => future.length > 0);
    const canSave = useCurrentItem(canBeSaved);

    const saveAll = isBatch &&
        !isTouchUp && { label: t('batch.title'), onPress: () => navigate('Batch') };
    const mainAction = isTouchUp
        ? { label: t('common.done'), onPress: goBack }
        : { label: t('common.save'), disabled: !canSave, onPress: () => navigate('Save') };

    const actions = [
        {
            icon: 'undo',
            label: t('common.undo'),
            disabled: !canUndo,
            onPress: () => dispatch({ type: 'undo' }),
        },
        {
            icon: 'redo',
            label: t('common.redo'),
            disabled: !canRedo,
            onPress: () => dispatch({ type: 'redo' }),
        },
        {
            icon: 'bookmark-multiple-outline',
            label: t('presets.title'),
            onPress: () => navigate('Presets'),
        },
        // Larger screens have buttons for these.
        ...(queueToggle
            ? [
                  {
                      icon: 'bookmark-plus-outline',
                      label: t('presets.saveAs'),
                      onPress: () => show({ Dialog: SavePresetDialog }),
                  },
                  isBatch && {
                      icon: 'checkbox-multiple-marked-outline',
                      label: t('presets.applyToAll'),
                      onPress: () => show({ Dialog: ApplyToAllDialog }),
                  },
                  saveAll && { ...saveAll, icon: 'content-save-all-outline' },
              ]
            : []),
        hasKeyboard && {
            icon: 'keyboard-outline',
            label: t('shortcuts.title'),
            onPress: () => show({ Dialog: ShortcutsDialog }),
        },
        { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigate('Settings') },
    ].filter(Boolean);
    const inMenu = actions.slice(ICONS_SHOWN[formFactor]).filter(({ disabled }) => !disabled);

    const remove = (
        <HeaderIcon icon="close" label={t('editor.remove', { name })} onPress={removeCurrent} />
    );
    const end = (
        <>
            {actions.slice(0, ICONS_SHOWN[formFactor]).map((action) => (
                <HeaderIcon key={action.icon} {...action} />
            ))}
            {inMenu.length > 0 && (
                <HeaderIcon
                    icon="dots-vertical"
                    label={t('editor.menu')}
                    onPress={() => showMenu(inMenu)}
                />
            )}
            {!queueToggle && saveAll && <Button kind="headerOutline" {...saveAll} />}
            <Button kind="header" {...mainAction} />
            {Dialog && <Dialog onClose={() => show({})} />}
        </>
    );

    return queueToggle ? (
        <Header centered={false} start={remove} end={end}>
            <QueueToggle ref={titleRef} name={name} {...queueToggle} />
        </Header>
    ) : (
        <Header start={<Wordmark />} end={end}>
            <View
                ref={titleRef}
                accessible
                role="heading"
                aria-level={2}
                aria-label={name}
                style={styles.title}
            >
                <FileName name={name} color={BRAND.white} style={styles.name} />
            </View>
            {remove}
        </Header>
    );
}

const styles = StyleSheet.create({
    title: { flexShrink: 1, paddingHorizontal: 4, borderRadius: RADIUS.field },
    name: { fontSize: toFontSize(17) },
});
