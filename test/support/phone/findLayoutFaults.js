import { Dimensions } from 'react-native';
import { getText, isWindow } from '../../standIns/phone/layout/computeLayout.js';
import { phone } from '../../standIns/phone/phone.js';
import updateLayout from './updateLayout.js';

const MIN_TARGET_SIZE = 44;
const MAX_NEGATIVE_MARGIN = 10;
const ROUNDING = 1;

const getAncestors = (view) => (view.parent ? [view.parent, ...getAncestors(view.parent)] : []);
const findScrollView = (view) => getAncestors(view).find(({ type }) => type === 'RCTScrollView');

const isControl = ({ type, props }) => type === 'TextInput' || Boolean(props.onResponderGrant);
const isHidden = ({ props, style }) => props['aria-hidden'] || style.display === 'none';

const getName = ({ props, instance }) =>
    props.accessibilityLabel ?? props['aria-label'] ?? getText(instance);

const overlaps = (a, b) =>
    Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > ROUNDING &&
    Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > ROUNDING;

/** Along the axis of its scroll view, a control may lie anywhere. */
function isInSafeArea(control) {
    const { x, y, width, height } = control.frame;
    const { top, right, bottom, left } = phone.insets;
    const window = Dimensions.get('window');
    const fitsWidth = x >= left && x + width <= window.width - right + ROUNDING;
    const fitsHeight = y >= top && y + height <= window.height - bottom + ROUNDING;
    const scrollView = findScrollView(control);
    if (!scrollView) return fitsWidth && fitsHeight;
    return scrollView.props.horizontal ? fitsHeight : fitsWidth;
}

function findControlFaults(control, index, controls) {
    const { width, height } = control.frame;
    const overlappedControls = controls
        .slice(index + 1)
        .filter((other) => overlaps(control.frame, other.frame))
        .filter((other) => findScrollView(other) === findScrollView(control));
    return [
        Math.min(width, height) < MIN_TARGET_SIZE - ROUNDING && 'is too small',
        !isInSafeArea(control) && 'is outside the safe area',
        ...overlappedControls.map((other) => `overlaps ${getName(other)}`),
    ]
        .filter(Boolean)
        .map((fault) => `${getName(control)} ${fault}`);
}

function hasOverflowingText({ instance, layout, style, parent }) {
    const isInFlow = style.position !== 'absolute' && parent.type !== 'RCTScrollView';
    const overflow = Math.max(-layout.x, layout.x + layout.width - parent.layout.width);
    return isInFlow && overflow > MAX_NEGATIVE_MARGIN && getText(instance) !== '';
}

const breaksWord = ({ type, layout, measure }) =>
    type === 'Text' && measure(layout.width).breaksWord;

/** Describes what is too small, cut off or overlapped on the top screen or dialog. */
export default function findLayoutFaults() {
    const views = updateLayout();
    const topLayer = views.findLast(isWindow) ?? views.findLast(({ type }) => type === 'RNSScreen');
    const visibleViews = views.filter((view) => {
        const ancestors = getAncestors(view);
        return ancestors.includes(topLayer) && !ancestors.some(isHidden);
    });
    const controls = visibleViews.filter(isControl);
    if (controls.length === 0) return ['no controls are rendered'];
    return [
        ...controls.flatMap(findControlFaults),
        ...visibleViews.filter(hasOverflowingText).map((view) => `${getName(view)} overflows`),
        ...visibleViews.filter(breaksWord).map((view) => `${getName(view)} breaks inside a word`),
    ];
}
