import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, themedStyles } from '../../styles/theme.js';
import Deferred from '../Deferred.js';
import ApplyToAllButton from '../presets/ApplyToAllButton.js';
import AddButton from './AddButton.js';
import QueueHeading from './QueueHeading.js';
import QueueList from './QueueList.js';

export default function QueuePane({ style, onSelected }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View role="region" aria-label={t('queue.title')} style={style}>
            <Deferred>
                <QueueHeading hasReviewButton style={styles.heading} />
                <QueueList onSelected={onSelected} />
                <View style={[layout.row, styles.foot]}>
                    <ApplyToAllButton style={layout.fill} />
                    <AddButton />
                </View>
            </Deferred>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    heading: { minHeight: 54, paddingLeft: 14, paddingRight: 4, paddingTop: 8 },
    foot: {
        justifyContent: 'flex-end',
        paddingHorizontal: 12,
        paddingVertical: 8.5,
        borderTopWidth: 1,
        borderColor: theme.line,
    },
}));
