import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentItem } from '../../state/QueueContext.js';
import useSubjectMasks, { useSubjectState } from '../../state/useSubjectMasks.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Label from '../Label.js';
import ProgressBar from '../ProgressBar.js';

/** Takes the place of its children while the open item's subject is being found. */
export default function SearchProgress({ onCancel, children }) {
    const { t } = useTranslation();
    const { cancel } = useSubjectMasks();
    const id = useCurrentItem((item) => item.id);
    const fraction = useSubjectState(({ progress }) => progress[id] ?? null);
    if (fraction === null) return children;

    function stop() {
        cancel(id);
        onCancel();
    }

    return (
        <View style={layout.row}>
            <View style={[layout.fill, layout.stack]}>
                <Label kind="small">{t('subject.finding')}</Label>
                <ProgressBar label={t('subject.finding')} fraction={fraction} />
            </View>
            <Button kind="link" label={t('common.cancel')} onPress={stop} />
        </View>
    );
}
