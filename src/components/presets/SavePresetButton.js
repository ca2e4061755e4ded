import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import SavePresetDialog from './SavePresetDialog.js';

export default function SavePresetButton({ style }) {
    const { t } = useTranslation();
    const [isAsking, setAsking] = useState(false);
    return (
        <>
            <Button
                icon="bookmark-plus-outline"
                label={t('presets.saveAs')}
                onPress={() => setAsking(true)}
                style={style}
            />
            {isAsking && <SavePresetDialog onClose={() => setAsking(false)} />}
        </>
    );
}
