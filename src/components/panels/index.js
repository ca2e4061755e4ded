import SplitTab from '../split/SplitTab.js';
import BackgroundPanel from './BackgroundPanel.js';
import SplitPanel from './SplitPanel.js';
import TransformPanel from './TransformPanel.js';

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
    {
        id: 'split',
        icon: 'view-grid-outline',
        stages: ['split'],
        tool: 'split',
        Panel: SplitPanel,
        Tab: SplitTab,
    },
];
