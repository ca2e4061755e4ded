import upperFirst from 'lodash/upperFirst.js';
import { Dimensions, StyleSheet } from 'react-native';
import { phone } from '../phone.js';
import applyStyle from './applyStyle.js';
import measureText from './measureText.js';

const { Yoga } = globalThis;
// Read once: every access to an export of react-native calls Jest's slow `require`.
const { flatten } = StyleSheet;
const getWindow = Dimensions.get.bind(Dimensions, 'window');

// As React Native configures Yoga.
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);

export const isWindow = ({ type }) => type === 'Modal' || type === 'RNSFullWindowOverlay';

const isHost = (instance) => typeof instance.type === 'string';

const getHostChildren = (instance) =>
    instance.children
        .filter((child) => typeof child !== 'string')
        .flatMap((child) => (isHost(child) ? [child] : getHostChildren(child)));

export const getText = (instance) =>
    typeof instance === 'string' ? instance : instance.children.map(getText).join('');

function getSafeAreaPadding(edges, style) {
    const paddedEdges = Object.keys(edges).filter((edge) => edges[edge] !== 'off');
    return Object.fromEntries(
        paddedEdges.map((edge) => {
            const property = `padding${upperFirst(edge)}`;
            return [property, (style[property] ?? style.padding ?? 0) + phone.insets[edge]];
        }),
    );
}

/** Adds what the native components, or their JavaScript that the preset mocks, add to a style. */
function resolveStyle(type, props, parent) {
    if (!parent || isWindow({ type })) {
        const { width, height } = getWindow();
        return { position: 'absolute', width, height };
    }
    const style = flatten(props.style) ?? {};
    if (type === 'RNCSafeAreaView') return { ...style, ...getSafeAreaPadding(props.edges, style) };
    if (type === 'ActivityIndicator') return { minWidth: 20, minHeight: 20, ...style };
    if (type === 'RCTScrollView') {
        const flexDirection = props.horizontal ? 'row' : 'column';
        return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', flexDirection, ...style };
    }
    if (parent.type === 'RCTScrollView') {
        const { flexDirection } = parent.style;
        return { flexDirection, ...flatten(parent.props.contentContainerStyle) };
    }
    return style;
}

function setTextMeasure(view, text, maxLineCount) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = view.props;
    const scale = allowFontScaling ? Math.min(getWindow().fontScale, maxFontSizeMultiplier) : 1;
    const font = { ...view.style, fontSize: (view.style.fontSize ?? 14) * scale };
    view.measure = (maxWidth) => measureText(text, font, maxWidth, maxLineCount);
    view.node.setMeasureFunc(view.measure);
}

function createViews(instance, parent) {
    const { type, props } = instance;
    const style = resolveStyle(type, props, parent);
    const view = { instance, type, props, style, parent, node: Yoga.Node.create(config) };
    applyStyle(view.node, style);
    parent?.node.insertChild(view.node, parent.node.getChildCount());

    if (type === 'Text') setTextMeasure(view, getText(instance), props.numberOfLines);
    else if (type === 'TextInput') setTextMeasure(view, props.value ?? '', props.multiline ? 0 : 1);
    else return [view, ...getHostChildren(instance).flatMap((child) => createViews(child, view))];
    return [view];
}

/**
 * Lays out a rendered tree with Yoga, the phones' layout engine. Returns every host view, parents
 * first, with its `layout` in its parent and its `frame` on the screen.
 */
export default function computeLayout(rootInstance) {
    const views = createViews(rootInstance, null);
    views[0].node.calculateLayout();
    for (const view of views) {
        const { left, top, width, height } = view.node.getComputedLayout();
        const isRoot = !view.parent || isWindow(view);
        view.layout = { x: left, y: top, width, height };
        view.frame = isRoot
            ? { x: 0, y: 0, width, height }
            : { x: view.parent.frame.x + left, y: view.parent.frame.y + top, width, height };
    }
    views[0].node.freeRecursive();
    return views;
}
