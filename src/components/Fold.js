import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from './Button.js';
import ExpandedContent from './ExpandedContent.js';

/** Rarely needed controls, under "More". */
export default function Fold({ startsOpen = false, children }) {
    const { t } = useTranslation();
    const [{ isOpen, isToggled }, setState] = useState({ isOpen: startsOpen, isToggled: false });
    return (
        <>
            <Button
                kind="link"
                icon={isOpen ? 'chevron-up' : 'chevron-down'}
                label={t('common.more')}
                aria-expanded={isOpen}
                onPress={() => setState({ isOpen: !isOpen, isToggled: true })}
                style={styles.button}
            />
            {isOpen && <ExpandedContent autoScroll={isToggled}>{children}</ExpandedContent>}
        </>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start', marginLeft: -10, gap: 4 },
});
