import { act, screen } from '@testing-library/react-native';
import isEqual from 'lodash/isEqual.js';
import computeLayout from '../../standIns/phone/layout/computeLayout.js';

const reportedLayouts = new WeakMap();

const needsLayoutEvent = ({ instance, props, parent, layout }) =>
    (props.onLayout || parent?.props.onContentSizeChange) &&
    !isEqual(reportedLayouts.get(instance), layout);

function sendLayoutEvents({ instance, props, parent, layout }) {
    reportedLayouts.set(instance, layout);
    props.onLayout?.({ persist() {}, nativeEvent: { layout } });
    parent?.props.onContentSizeChange?.(layout.width, layout.height);
}

/** Lays out the screen and sends layout events, as a phone does, until it is stable. */
export default function updateLayout() {
    const views = computeLayout(screen.root);
    const changedViews = views.filter(needsLayoutEvent);
    if (changedViews.length === 0) return views;
    act(() => changedViews.forEach(sendLayoutEvents));
    return updateLayout();
}
