import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import whyNotOverwrite from '../../state/saving/whyNotOverwrite.js';
import { useServices } from '../../state/ServicesContext.js';
import Button from '../Button.js';
import Dialog from '../Dialog.js';

/** Saves to where the item came from, or says why not and offers `saveAs`: `{ label, onPress }`. */
export default function OriginalButton({ item, actions, saveAs, style }) {
    const { t } = useTranslation();
    const services = useServices();
    const [isExplaining, setExplaining] = useState(false);
    const close = () => setExplaining(false);

    if (item.sourceKind === 'photos' && services.photos.canSave) {
        return (
            <Button label={t('save.asNewPhoto')} onPress={actions.saveAsNewPhoto} style={style} />
        );
    }

    const reason = whyNotOverwrite(item, services);
    const isDirect = !reason && services.originals.accessTo(item) === 'held';
    const words = { name: item.name, format: item.file.format.toUpperCase() };
    const next = reason
        ? saveAs
        : { label: t('save.ask.choose'), onPress: actions.saveOverOriginal };

    function goOn() {
        close();
        next.onPress();
    }

    return (
        <>
            <Button
                label={t('save.overOriginal')}
                onPress={isDirect ? goOn : () => setExplaining(true)}
                style={style}
            />
            {isExplaining && (
                <Dialog
                    title={t(reason ? 'save.whyNot.title' : 'save.ask.title')}
                    text={t(reason ? `save.whyNot.${reason}` : 'save.ask.text', words)}
                    confirm={{ label: next.label, onPress: goOn }}
                    onClose={close}
                />
            )}
        </>
    );
}
