import { Platform, View } from 'react-native';

const DIRECTIONS = { increment: 1, decrement: -1 };
const STANDARD_ACTIONS = Object.keys(DIRECTIONS).map((name) => ({ name }));

/**
 * A view that assistive technology treats as a slider. A screen reader's swipe calls
 * `onAdjust(1)` or `onAdjust(-1)`. `customActions` are `{ label, onPress }`.
 */
export default function Adjustable(props) {
    const { label, value, valueText, min, max, onAdjust, customActions = [], ...viewProps } = props;
    // Phones take only integers here, and speak them as a percentage of the range.
    const browserProps = Platform.OS === 'web' && {
        tabIndex: 0,
        'aria-valuemin': min,
        'aria-valuemax': max,
        'aria-valuenow': value,
    };

    function handleAction({ nativeEvent: { actionName } }) {
        if (actionName in DIRECTIONS) onAdjust(DIRECTIONS[actionName]);
        else customActions.find((action) => action.label === actionName).onPress();
    }

    return (
        <View
            accessible
            // iOS has no trait for role="slider".
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={valueText}
            accessibilityActions={[
                ...STANDARD_ACTIONS,
                ...customActions.map((action) => ({ name: action.label, label: action.label })),
            ]}
            onAccessibilityAction={handleAction}
            {...browserProps}
            {...viewProps}
        />
    );
}
