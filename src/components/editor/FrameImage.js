import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useServices } from '../../state/ServicesContext.js';

/** A picture from the engine, which is given back when it leaves the screen. */
export default function FrameImage({ uri, isVisible, style, onLoad }) {
    const { engine } = useServices();
    useEffect(() => () => engine.dismiss(uri), [engine, uri]);
    return (
        <Image
            source={uri}
            accessibilityLabel=""
            contentFit="fill"
            cachePolicy="none"
            loading="eager"
            allowDownscaling={false}
            draggable={false}
            onLoad={onLoad}
            style={[style, { opacity: isVisible ? 1 : 0 }]}
        />
    );
}
