import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import whyNotOverwrite from '../../state/saving/whyNotOverwrite.js';
import { useServices } from '../../state/ServicesContext.js';
import Button from '../Button.js';
import Dialog from '../Dialog.js';

const LOWER_QUALITY = {
    title: 'save.coarse.title',
    text: 'save.coarse.text',
    confirm: 'common.continue',
};
const CHOOSE_FILE = { title: 'save.ask.title', text: 'save.ask.text', confirm: 'save.ask.choose' };

/** What a press leads to: the `dialogs` to confirm, as keys of their words, and then the `action`. */
function wayFor(item, services) {
    if (item.sourceKind === 'photos' && services.photos.canSave) {
        return { label: 'save.asNewPhoto', dialogs: [], action: 'saveAsNewPhoto' };
    }
    const label = 'save.overOriginal';
    const reason = whyNotOverwrite(item, services);
    if (reason) {
        const why = {
            title: 'save.whyNot.title',
            text: `save.whyNot.${reason}`,
            confirm: 'save.saveAs',
        };
        return { label, dialogs: [why], action: 'saveAs' };
    }
    const dialogs = [
        item.file.format === 'heic' && services.limits.heic === 'fixed' && LOWER_QUALITY,
        services.originals.accessTo(item) === 'ask' && CHOOSE_FILE,
    ];
    return { label, dialogs: dialogs.filter(Boolean), action: 'saveOverOriginal' };
}

/** Saves to where the item came from, or says why not and offers Save As in `format`. */
export default function OriginalButton({ item, format, actions, style }) {
    const { t } = useTranslation();
    const { label, dialogs, action } = wayFor(item, useServices());
    const [step, setStep] = useState(null);
    const dialog = dialogs[step];

    function goTo(next) {
        setStep(next);
        if (next === dialogs.length) actions[action]();
    }

    return (
        <>
            <Button label={t(label)} onPress={() => goTo(0)} style={style} />
            {dialog && (
                <Dialog
                    title={t(dialog.title)}
                    text={t(dialog.text, {
                        name: item.name,
                        format: item.file.format.toUpperCase(),
                    })}
                    confirm={{
                        label: t(dialog.confirm, { format: t(`formats.${format}`) }),
                        onPress: () => goTo(step + 1),
                    }}
                    onClose={() => setStep(null)}
                />
            )}
        </>
    );
}
