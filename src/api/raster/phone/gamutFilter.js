import { Skia } from '@shopify/react-native-skia';
import attempt from 'lodash/attempt.js';
import range from 'lodash/range.js';
import profileColorSpace, { describes } from '../../../engine/formats/colors/profileColorSpace.js';
import { lightOfSrgb } from '../../../engine/formats/colors/srgb.js';

const isSrgbCurve = (curve) =>
    range(0, 1, 0.05).every((value) => Math.abs(curve(value) - lightOfSrgb(value)) < 0.0005);

/**
 * A color filter that converts to sRGB from a profile that differs only in gamut, or null for any
 * other. Phones shoot in such a one, Display P3, and Skia converts far faster than Hermes.
 */
export default function gamutFilter(profile, own) {
    const space = describes(profile, 'RGB ') && attempt(profileColorSpace, profile);
    if (!space?.curves?.every(isSrgbCurve)) return null;

    const { ColorFilter } = Skia;
    const steps = [
        ColorFilter.MakeSRGBToLinearGamma(),
        ColorFilter.MakeMatrix([...space.matrix.flatMap((row) => [...row, 0, 0]), 0, 0, 0, 1, 0]),
        ColorFilter.MakeLinearToSRGBGamma(),
    ];
    return steps.map(own).reduce((inner, outer) => own(ColorFilter.MakeCompose(outer, inner)));
}
