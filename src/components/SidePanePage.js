import { View } from 'react-native';
import { layout, themedStyles } from '../styles/theme.js';
import { usePaneScale } from '../styles/useFormFactor.js';
import FormScrollView from './FormScrollView.js';
import Page from './Page.js';
import Toasts from './Toasts.js';

const PANE_WIDTH = 400;

/** A wide screen: `children`, and beside them a pane with scrolling `fields` above `actions`. */
export default function SidePanePage({ title, fields, actions, children }) {
    const styles = useStyles();
    const paneScale = usePaneScale();
    return (
        <Page title={title} scrolls={false} hasToasts={false}>
            <View style={styles.columns}>
                <View style={layout.fill}>
                    {children}
                    <Toasts />
                </View>
                <View style={[styles.pane, { width: PANE_WIDTH * paneScale }]}>
                    <FormScrollView contentContainerStyle={styles.padded}>{fields}</FormScrollView>
                    <View style={[styles.padded, styles.actions]}>{actions}</View>
                </View>
            </View>
        </Page>
    );
}

const useStyles = themedStyles((theme) => ({
    columns: { flex: 1, flexDirection: 'row' },
    pane: {
        maxWidth: '50%',
        borderLeftWidth: 1,
        borderColor: theme.line,
        backgroundColor: theme.card,
    },
    padded: { gap: 10, padding: 14 },
    actions: { borderTopWidth: 1, borderColor: theme.line },
}));
