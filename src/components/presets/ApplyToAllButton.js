import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useIsBatch from '../../state/batch/useIsBatch.js';
import Button from '../Button.js';
import ApplyToAllDialog from './ApplyToAllDialog.js';

export default function ApplyToAllButton({ style }) {
    const { t } = useTranslation();
    const isBatch = useIsBatch();
    const [isAsking, setAsking] = useState(false);
    if (!isBatch) return null;
    return (
        <>
            <Button label={t('presets.applyToAll')} onPress={() => setAsking(true)} style={style} />
            {isAsking && <ApplyToAllDialog onClose={() => setAsking(false)} />}
        </>
    );
}
