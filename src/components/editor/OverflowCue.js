import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import Icon from '../Icon.js';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };
const CUES = {
    left: { icon: 'chevron-left', start: LEFT, end: RIGHT },
    right: { icon: 'chevron-right', start: RIGHT, end: LEFT },
};

/** A fade and an arrow over the 'left' or 'right' `side` of a row that scrolls further that way. */
export default function OverflowCue({ side }) {
    const { card } = useTheme();
    const { icon, start, end } = CUES[side];
    return (
        <LinearGradient
            aria-hidden
            colors={[card, card, `${card}00`]}
            locations={[0, 0.5, 1]}
            start={start}
            end={end}
            style={[styles.cue, styles[side]]}
        >
            <Icon name={icon} size={18} color="quiet" />
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    cue: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 28,
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    left: { left: 0 },
    right: { right: 0, alignItems: 'flex-end' },
});
