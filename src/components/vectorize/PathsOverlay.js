import { useEffect } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { chain, translation } from '../../engine/geometry.js';
import useFinding from '../../state/useFinding.js';
import { useChangeWorkbench } from '../../state/WorkbenchContext.js';
import { BRAND, layout } from '../../styles/theme.js';

/** Draws the traced paths in place of the picture, or the cut line over it. */
export default function PathsOverlay({ frame, viewer, toViewer }) {
    const changeWorkbench = useChangeWorkbench();
    const { page, paths, sticker } = useFinding('previewPaths').result ?? {};
    const fitsFrame = page?.width === frame.width && page.height === frame.height;
    const hidesFrames = fitsFrame && !sticker;

    useEffect(() => {
        changeWorkbench({ hidesFrames });
        return () => changeWorkbench({ hidesFrames: false });
    }, [changeWorkbench, hidesFrames]);

    if (!fitsFrame) return null;
    const line = (stroke, points) => (
        <Path d={paths[0].d} fill="none" stroke={stroke} strokeWidth={points / toViewer[0]} />
    );
    return (
        <View aria-hidden style={layout.veil}>
            <Svg {...viewer}>
                <G transform={`matrix(${chain(translation(-page.x, -page.y), toViewer)})`}>
                    {sticker ? (
                        <G strokeLinejoin="round">
                            {line(BRAND.white, 4)}
                            {line(paths[0].color, 2)}
                        </G>
                    ) : (
                        paths.map(({ color, d }) => <Path key={color} d={d} fill={color} />)
                    )}
                </G>
            </Svg>
        </View>
    );
}
