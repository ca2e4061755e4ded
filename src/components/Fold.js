import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from './Button.js';

/** Rarely needed controls, under "More". */
export default function Fold({ startsOpen = false, children }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(startsOpen);
    return (
        <>
            <Button
                kind="link"
                icon={isOpen ? 'chevron-up' : 'chevron-down'}
                label={t('common.more')}
                aria-expanded={isOpen}
                onPress={() => setOpen(!isOpen)}
                style={styles.button}
            />
            {isOpen && children}
        </>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start', marginLeft: -10, gap: 4 },
});
