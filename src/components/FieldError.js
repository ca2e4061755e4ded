import { View } from 'react-native';
import { layout } from '../styles/theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import useAnnouncement from './useAnnouncement.js';

export default function FieldError({ message }) {
    useAnnouncement(message, { isAlert: true });
    if (!message) return null;
    return (
        <View role="alert" style={layout.row}>
            <Icon name="alert-circle-outline" size={16} color="accent" />
            <Label kind="small" color="accent" style={layout.fill}>
                {message}
            </Label>
        </View>
    );
}
