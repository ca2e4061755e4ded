/** Divides colors by their alpha. With the alpha in a `cover` apart, all four bytes are inks. */
export default function unpremultiply(pixels, cover = pixels) {
    const channels = cover.buffer === pixels.buffer ? 3 : 4;
    for (let at = 0; at < pixels.length; at += 4) {
        const alpha = cover[at + 3];
        if (alpha === 0 || alpha === 255) continue;
        for (let channel = at; channel < at + channels; channel++) {
            pixels[channel] = (pixels[channel] * 255) / alpha;
        }
    }
}
