import { hexToRgba } from '../../engine/color.js';

// An enclosed white area is usually a label or a highlight, not a hole.
const isNearWhite = (hex) => hexToRgba(hex).every((channel) => channel >= 230);

// The gravest first. A fact that no stage reported is undefined, and raises no doubt.
const DOUBTS = {
    nothingLeft: ({ keptShare }) => keptShare === 0,
    nothingRemoved: ({ keptShare, alreadyCutOut }) => keptShare > 0.98 && !alreadyCutOut,
    littleLeft: ({ keptShare }) => keptShare < 0.01,
    unevenBorder: ({ borderShare }) => borderShare < 0.75,
    unsteady: ({ toleranceSwing }) => toleranceSwing > 0.25,
    filledHoles: ({ keptBackgroundShare, backgroundColor }) =>
        keptBackgroundShare > 0.01 && !isNearWhite(backgroundColor),
    enlarged: ({ enlargement }) => enlargement > 2,
};

/** Why a result with these facts deserves a look, worded under `doubts`; or undefined. */
export default function doubtOf(facts) {
    return Object.keys(DOUBTS).find((doubt) => DOUBTS[doubt](facts));
}

/** Whether the Background stage is the cause of `doubt`. */
export const isCutOutDoubt = (doubt) => doubt in DOUBTS && doubt !== 'enlarged';
