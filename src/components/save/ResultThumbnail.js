import { StyleSheet, View } from 'react-native';
import useResultFrame from '../../state/saving/useResultFrame.js';
import { useFontScale } from '../../styles/fontScale';
import { layout } from '../../styles/theme.js';
import PictureBox from '../PictureBox.js';

const SIDE = 104;
const MIN_TEXT_WIDTH = 150;

/** The result as a thumbnail, with `children` beside it. */
export default function ResultThumbnail({ item, children }) {
    const frame = useResultFrame(item, { width: SIDE, height: SIDE });
    const fontScale = useFontScale();
    return (
        <View style={[layout.wrap, styles.row]}>
            <PictureBox source={frame?.uri} side={SIDE} />
            <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 16 },
    text: { flexGrow: 1, maxWidth: '100%' },
});
