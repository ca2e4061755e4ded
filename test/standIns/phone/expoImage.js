import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { isAndroid } from './phone.js';

/** Draws nothing, but reports each source as loaded. Android's view loads only once it has a size. */
export function Image({ source, onLoad, style }) {
    const [hasSize, setHasSize] = useState(false);
    const canLoad = hasSize || !isAndroid;
    const reportLoad = useEffectEvent(() => onLoad?.({ source: { url: source } }));
    const updateSize = ({ nativeEvent: { layout } }) =>
        setHasSize(layout.width * layout.height > 0);

    useEffect(() => {
        if (canLoad) reportLoad();
    }, [source, canLoad]);

    return <View source={source} style={style} onLayout={onLoad && updateSize} />;
}
