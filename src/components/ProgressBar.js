import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../styles/theme.js';
import useAnnouncement from './useAnnouncement.js';

const ANNOUNCEMENT_INTERVAL_MS = 5000;

/** Screen readers hear `label` when the work starts, then the percentage at intervals. */
export default function ProgressBar({ label, fraction, style }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const percent = Math.round(fraction * 100);

    const [announcedPercent, setAnnouncedPercent] = useState(0);
    useAnnouncement(announcedPercent ? t('units.percent', { value: announcedPercent }) : label);
    const samplePercent = useEffectEvent(() => setAnnouncedPercent(percent));
    useEffect(() => {
        const timer = setInterval(() => samplePercent(), ANNOUNCEMENT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: theme.track },
    done: { height: '100%', minWidth: 8, borderRadius: 4, backgroundColor: theme.accent },
}));
