import mapValues from 'lodash/mapValues.js';
import snakeCase from 'lodash/snakeCase.js';

const { Yoga } = globalThis;

const getConstant = (...words) => Yoga[snakeCase(words.join(' ')).toUpperCase()];

const createEnumSetter = (method, prefix) => (node, value) =>
    node[method](getConstant(prefix, value === 'nowrap' ? 'noWrap' : value));

function createEdgeSetters(method, prefix, suffix = '') {
    const edges = ['', 'Horizontal', 'Vertical', 'Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];
    return Object.fromEntries(
        edges.map((edge) => {
            const constant = getConstant('edge', edge || 'all');
            return [prefix + edge + suffix, (node, value) => node[method](constant, value)];
        }),
    );
}

const VALUE_METHODS = {
    aspectRatio: 'setAspectRatio',
    flex: 'setFlex',
    flexBasis: 'setFlexBasis',
    flexGrow: 'setFlexGrow',
    flexShrink: 'setFlexShrink',
    height: 'setHeight',
    maxHeight: 'setMaxHeight',
    maxWidth: 'setMaxWidth',
    minHeight: 'setMinHeight',
    minWidth: 'setMinWidth',
    width: 'setWidth',
};

const SETTERS = {
    ...mapValues(VALUE_METHODS, (method) => (node, value) => node[method](value)),
    ...createEdgeSetters('setMargin', 'margin'),
    ...createEdgeSetters('setPadding', 'padding'),
    ...createEdgeSetters('setBorder', 'border', 'Width'),
    alignContent: createEnumSetter('setAlignContent', 'align'),
    alignItems: createEnumSetter('setAlignItems', 'align'),
    alignSelf: createEnumSetter('setAlignSelf', 'align'),
    display: createEnumSetter('setDisplay', 'display'),
    flexDirection: createEnumSetter('setFlexDirection', 'flexDirection'),
    flexWrap: createEnumSetter('setFlexWrap', 'wrap'),
    justifyContent: createEnumSetter('setJustifyContent', 'justify'),
    overflow: createEnumSetter('setOverflow', 'overflow'),
    position: createEnumSetter('setPositionType', 'positionType'),
    gap: (node, value) => node.setGap(Yoga.GUTTER_ALL, value),
    columnGap: (node, value) => node.setGap(Yoga.GUTTER_COLUMN, value),
    rowGap: (node, value) => node.setGap(Yoga.GUTTER_ROW, value),
    inset: (node, value) => node.setPosition(Yoga.EDGE_ALL, value),
    left: (node, value) => node.setPosition(Yoga.EDGE_LEFT, value),
    top: (node, value) => node.setPosition(Yoga.EDGE_TOP, value),
    right: (node, value) => node.setPosition(Yoga.EDGE_RIGHT, value),
    bottom: (node, value) => node.setPosition(Yoga.EDGE_BOTTOM, value),
};

/** Sets the layout properties of a flat React Native style on a Yoga node. */
export default function applyStyle(node, style) {
    for (const [property, value] of Object.entries(style)) {
        // Unlike CSS, Yoga has no automatic minimum size: `auto` is the same as unset.
        const isUnset = value === 'auto' && !property.startsWith('margin');
        if (value !== undefined && value !== null && !isUnset) SETTERS[property]?.(node, value);
    }
}
