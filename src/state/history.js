const MOST_STEPS = 200;

export const NO_HISTORY = { past: [], future: [], gesture: null };

const withPipeline = (item, pipeline) => ({
    ...item,
    pipeline,
    status: ['saved', 'split'].includes(item.status) ? 'ready' : item.status,
});

/**
 * The item after an edit. Edits that name the `gesture` in progress are one step; steps of
 * several items that share a `group` are undone together.
 */
export function edited(item, pipeline, { gesture = null, group } = {}) {
    if (pipeline === item.pipeline) return item;
    const continues = gesture !== null && gesture === item.gesture;
    const past = continues
        ? item.past
        : [...item.past, { pipeline: item.pipeline, group }].slice(-MOST_STEPS);
    return { ...withPipeline(item, pipeline), past, future: [], gesture };
}

/** The item one step into its 'past' or its 'future'. */
export function stepped(item, toward) {
    const step = item[toward].at(-1);
    const behind = toward === 'past' ? 'future' : 'past';
    return {
        ...withPipeline(item, step.pipeline),
        [toward]: item[toward].slice(0, -1),
        [behind]: [...item[behind], { pipeline: item.pipeline, group: step.group }],
        gesture: null,
    };
}
