import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Draws nothing, but reports each source as loaded, as the native view does. */
export function Image({ source, onLoad, style }) {
    const report = useEffectEvent(() => onLoad?.({ source: { url: source } }));
    useEffect(() => void report(), [source]);
    return <View source={source} style={style} />;
}
