import { useWindowDimensions } from 'react-native';
import { useFontScale } from './fontScale';

/** The factor by which panes widen for large text. Half of a pane's width is icons and padding. */
export const usePaneScale = () => Math.max(1, (1 + useFontScale()) / 2);

/** 'phone', 'landscape' (a phone on its side), 'tablet' or 'desktop'. */
export default function useFormFactor() {
    const { width, height } = useWindowDimensions();
    const paneScale = usePaneScale();
    if (width >= 560 && width > height && height < 500 * paneScale) return 'landscape';
    if (width < 720 * paneScale) return width > height && width >= 720 ? 'landscape' : 'phone';
    return width < 1180 * paneScale ? 'tablet' : 'desktop';
}
