import { ErrorBoundary } from 'react-error-boundary';
import { useChangeWorkbench, INITIAL_PANEL } from '../state/WorkbenchContext.js';
import ScreenError from './ScreenError.js';
import useBackHandler from './useBackHandler.js';

const ROOT_SCREENS = ['Start', 'Editor'];

/** Wraps each screen: handles Back, and contains a render error so that the queue survives it. */
export default function ScreenFrame({ navigation, route, children }) {
    const changeWorkbench = useChangeWorkbench();
    useBackHandler(() => navigation.goBack(), !ROOT_SCREENS.includes(route.name));

    return (
        <ErrorBoundary
            FallbackComponent={ScreenError}
            // If the open panel or tool threw, reopening it would throw again.
            onReset={() => changeWorkbench(INITIAL_PANEL)}
        >
            {children}
        </ErrorBoundary>
    );
}
