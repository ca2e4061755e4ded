import { useViewport } from './viewport.js';

/** Lays a tool over the picture, once the view that it works on is the one on screen. */
export default function ToolOverlay({ tool: { view, Overlay }, zoom }) {
    const viewport = useViewport();
    return Overlay && viewport?.frame.view === view ? <Overlay {...viewport} zoom={zoom} /> : null;
}
