// Below about this distance between the two sides' colors, detail is mostly noise.
const MIN_CONTRAST = 30;

/**
 * Returns `cutEdgePixel(offset, u, v)`, which gives the full-resolution pixel at byte `offset` of
 * `data` its alpha and the subject's own color. `u` and `v` are its coordinates on `edge.mask`.
 */
export default function createEdgeCutter(data, edge) {
    const { mask } = edge;
    const subject = new Float32Array(3);
    const behind = new Float32Array(3);
    let topLeft, topRight, bottomLeft, bottomRight, fractionU, fractionV;

    function interpolate(plane, stride, channel) {
        const top =
            plane[topLeft * stride + channel] * (1 - fractionU) +
            plane[topRight * stride + channel] * fractionU;
        const bottom =
            plane[bottomLeft * stride + channel] * (1 - fractionU) +
            plane[bottomRight * stride + channel] * fractionU;
        return top + (bottom - top) * fractionV;
    }

    return function cutEdgePixel(offset, u, v) {
        fractionU = u - (u | 0);
        fractionV = v - (v | 0);
        topLeft = (v | 0) * mask.width + (u | 0);
        topRight = fractionU ? topLeft + 1 : topLeft;
        bottomLeft = fractionV ? topLeft + mask.width : topLeft;
        bottomRight = bottomLeft + topRight - topLeft;

        // The pixel's difference from the downscaled photo moves its alpha toward one side.
        let detail = 0;
        let squaredContrast = MIN_CONTRAST ** 2;
        for (let channel = 0; channel < 3; channel++) {
            subject[channel] = interpolate(edge.subject, 4, channel);
            behind[channel] = interpolate(edge.behind, 4, channel);
            const contrast = subject[channel] - behind[channel];
            detail += contrast * (data[offset + channel] - interpolate(edge.data, 4, channel));
            squaredContrast += contrast * contrast;
        }
        const maskAlpha = interpolate(mask.data, 1, 0) / 255;
        const detailWeight = Math.min(1, 8 * maskAlpha * (1 - maskAlpha));
        const alpha = Math.min(
            1,
            Math.max(0, maskAlpha + (detailWeight * detail) / squaredContrast),
        );

        // Least squares: the part of the pixel's residual that is attributed to the subject's color.
        const gain = alpha / (alpha * alpha + (1 - alpha) * (1 - alpha));
        data[offset + 3] *= alpha;
        for (let channel = 0; channel < 3; channel++) {
            const mixed = alpha * subject[channel] + (1 - alpha) * behind[channel];
            const color = subject[channel] + gain * (data[offset + channel] - mixed);
            data[offset + channel] = data[offset + 3] ? color : 0;
        }
    };
}
