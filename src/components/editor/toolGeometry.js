// Worklets for the UI thread, where the engine's geometry cannot run. `toViewer` is the overlay's
// matrix, which only scales and translates.

export function toFramePoint(toViewer, { x, y }) {
    'worklet';
    return { x: (x - toViewer[4]) / toViewer[0], y: (y - toViewer[5]) / toViewer[3] };
}

export function toViewerPoint(toViewer, { x, y }) {
    'worklet';
    return { x: x * toViewer[0] + toViewer[4], y: y * toViewer[3] + toViewer[5] };
}

export function toViewerRect(toViewer, rect) {
    'worklet';
    const { x, y } = toViewerPoint(toViewer, rect);
    return { x, y, width: rect.width * toViewer[0], height: rect.height * toViewer[3] };
}
