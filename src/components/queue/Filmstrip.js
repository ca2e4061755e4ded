import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, themedStyles } from '../../styles/theme.js';
import ApplyToAllButton from '../presets/ApplyToAllButton.js';
import AddButton from './AddButton.js';
import QueueHeading from './QueueHeading.js';
import QueueList from './QueueList.js';

export default function Filmstrip() {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View role="region" aria-label={t('queue.title')} style={[layout.row, styles.strip]}>
            <QueueHeading />
            <QueueList horizontal />
            <ApplyToAllButton />
            <AddButton />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    strip: { paddingHorizontal: 14, borderBottomWidth: 1, borderColor: theme.line },
}));
