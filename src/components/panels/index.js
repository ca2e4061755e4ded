import SplitTab from '../split/SplitTab.js';
import BackdropPanel from './BackdropPanel.js';
import BackgroundPanel from './BackgroundPanel.js';
import ResizePanel from './ResizePanel.js';
import SplitPanel from './SplitPanel.js';
import StylizePanel from './StylizePanel.js';
import TextPanel from './TextPanel.js';
import TransformPanel from './TransformPanel.js';
import VectorizePanel from './VectorizePanel.js';

/**
 * The stage strip. `stages` are the settings that a panel holds, `tool` is in hand while it is
 * open, and `Tab` replaces the plain tab of one that is not always offered.
 */
export const PANELS = [
    {
        id: 'transform',
        icon: 'crop-rotate',
        stages: ['trim', 'transform'],
        tool: 'straighten',
        Panel: TransformPanel,
    },
    { id: 'background', icon: 'auto-fix', stages: ['bg'], Panel: BackgroundPanel },
    { id: 'stylize', icon: 'sticker-outline', stages: ['stylize'], Panel: StylizePanel },
    { id: 'backdrop', icon: 'image-outline', stages: ['backdrop'], Panel: BackdropPanel },
    { id: 'text', icon: 'format-text', stages: ['text'], Panel: TextPanel },
    { id: 'resize', icon: 'resize', stages: ['resize', 'canvas', 'frame'], Panel: ResizePanel },
    {
        id: 'vectorize',
        icon: 'vector-curve',
        stages: ['vectorize'],
        tool: 'vectorize',
        Panel: VectorizePanel,
    },
    {
        id: 'split',
        icon: 'view-grid-outline',
        stages: ['split'],
        tool: 'split',
        Panel: SplitPanel,
        Tab: SplitTab,
    },
];
