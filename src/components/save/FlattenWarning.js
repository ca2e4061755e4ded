import { useTranslation } from 'react-i18next';
import Dialog from '../Dialog.js';

export default function FlattenWarning({ isOverwrite, onCancel, onContinue }) {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t('save.flatten.title')}
            text={t(isOverwrite ? 'save.flatten.overwriteText' : 'save.flatten.text')}
            confirm={{ label: t('common.continue'), onPress: onContinue }}
            onClose={onCancel}
        />
    );
}
