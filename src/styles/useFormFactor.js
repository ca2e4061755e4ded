import { useWindowDimensions } from 'react-native';

/** 'phone', 'landscape' (a phone on its side), 'tablet' or 'desktop'. */
export default function useFormFactor() {
    const { width, height } = useWindowDimensions();
    if (width >= 560 && height < 500) return 'landscape';
    if (width < 720) return 'phone';
    return width < 1180 ? 'tablet' : 'desktop';
}
