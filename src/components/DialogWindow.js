import { Modal } from 'react-native';

/** The layer above every screen that holds a dialog. */
export default function DialogWindow(props) {
    return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}
