import { Image } from 'expo-image';

/** A picture from the engine, pixel for pixel and uncached. */
export default function FrameImage({ uri, isVisible = true, style, onLoad }) {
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
