import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Label from '../Label.js';
import ProgressBar from '../ProgressBar.js';

// Before that, too few files are done to tell.
const FIRST_GUESS_MS = 2000;

function describeTimeLeft({ done, total, startedAt }, t) {
    const elapsed = Date.now() - startedAt;
    if (done < 3 || elapsed < FIRST_GUESS_MS) return t('batch.saving');
    const seconds = Math.ceil(((elapsed / done) * (total - done)) / 1000);
    return seconds < 90
        ? t('batch.secondsLeft', { count: seconds > 10 ? Math.ceil(seconds / 5) * 5 : seconds })
        : t('batch.minutesLeft', { count: Math.round(seconds / 60) });
}

/** Cancel sits above where Save was, out of reach of a double click. */
export default function BatchProgress({ progress, onCancel }) {
    const { t } = useTranslation();
    const { done, total, isCanceling } = progress;
    // A locked screen suspends the app, and the batch with it.
    useKeepAwake('batch', { suppressDeactivateWarnings: true });
    return (
        <>
            <View style={layout.row}>
                <Label kind="strong" style={layout.fill}>
                    {t('batch.progress', { done, total })}
                </Label>
                <Button label={t('common.cancel')} disabled={isCanceling} onPress={onCancel} />
            </View>
            <ProgressBar label={t('batch.saving')} fraction={done / total} />
            <Label kind="small" color="quiet">
                {isCanceling ? t('batch.canceling') : describeTimeLeft(progress, t)}
            </Label>
        </>
    );
}
