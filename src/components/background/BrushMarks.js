import { Fragment } from 'react';
import Svg, { Circle, Defs, G, Mask, Path, Pattern, Rect } from 'react-native-svg';
import { chain, mapRect } from '../../engine/geometry.js';
import { BRAND, layout } from '../../styles/theme.js';

const TILE = { width: 8, height: 8 };

const brushOf = ({ erase, remove }) => (erase ? 'erase' : remove ? 'remove' : 'protect');

/** Strokes over the picture: dots where they protect, and hatching where they remove. */
export default function BrushMarks({ frame, viewer, toViewer, strokes }) {
    const picture = mapRect(toViewer, frame);
    return (
        <Svg aria-hidden {...viewer} style={layout.veil}>
            <Defs>
                <Pattern id="protectPattern" patternUnits="userSpaceOnUse" {...TILE}>
                    <Rect {...TILE} fill={BRAND.mint} opacity={0.35} />
                    <Circle
                        cx={4}
                        cy={4}
                        r={1.4}
                        fill={BRAND.ink}
                        stroke={BRAND.mint}
                        strokeWidth={0.8}
                    />
                </Pattern>
                <Pattern id="removePattern" patternUnits="userSpaceOnUse" {...TILE}>
                    <Rect {...TILE} fill={BRAND.raspberry} opacity={0.15} />
                    <Path d="M-1 1l2-2M0 8l8-8M7 9l2-2" stroke={BRAND.raspberry} />
                </Pattern>
            </Defs>
            {['protect', 'remove'].map((brush) => (
                <Fragment key={brush}>
                    <Mask id={`${brush}Mask`} maskUnits="userSpaceOnUse" x={0} y={0} {...viewer}>
                        <G
                            transform={`matrix(${chain(frame.placement, toViewer).join(' ')})`}
                            fill="none"
                            strokeLinecap="round"
                            strokeLinejoin="round"
                        >
                            {strokes.map((stroke, index) => (
                                <Path
                                    key={index}
                                    d={`M${stroke.points.join(' ')}h0.001`}
                                    stroke={brushOf(stroke) === brush ? 'white' : 'black'}
                                    strokeWidth={2 * stroke.radius}
                                />
                            ))}
                        </G>
                    </Mask>
                    <Rect {...picture} fill={`url(#${brush}Pattern)`} mask={`url(#${brush}Mask)`} />
                </Fragment>
            ))}
        </Svg>
    );
}
