import { useIsFocused } from '@react-navigation/native';
import useThumbnail from '../state/useThumbnail.js';
import PictureBox from './PictureBox.js';

/** An item's result, as it would be saved. Under another screen it asks for no work. */
export default function Thumbnail({ item, side }) {
    const { frame, error } = useThumbnail(item, side, !useIsFocused());
    return <PictureBox source={frame?.uri} side={side} error={error} />;
}
