import { useTranslation } from 'react-i18next';
import Dialog from '../Dialog.js';

export default function FlattenWarning({ onCancel, onContinue }) {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t('save.flatten.title')}
            text={t('save.flatten.text')}
            confirm={{ label: t('common.continue'), onPress: onContinue }}
            onClose={onCancel}
        />
    );
}
