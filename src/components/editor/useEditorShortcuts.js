import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueueStore } from '../../state/QueueContext.js';
import { canBeSaved, currentItem } from '../../state/queueReducer.js';
import { useSettings } from '../../state/SettingsContext.js';
import useImport from '../../state/useImport.js';
import { useChangeWorkbench } from '../../state/WorkbenchContext.js';
import { useShortcuts } from '../../utilities/pointerAndKeys';
import { COMMANDS } from './commands.js';

export default function useEditorShortcuts(zoom) {
    const navigation = useNavigation();
    const queue = useQueueStore();
    const { singleKeyShortcuts } = useSettings().settings;
    const isEnabled = (key) => singleKeyShortcuts || key.startsWith('$mod');
    const editor = {
        queue,
        zoom,
        changeWorkbench: useChangeWorkbench(),
        fromFiles: useImport().fromFiles,
        save: () => canBeSaved(currentItem(queue.getState())) && navigation.navigate('Save'),
    };
    const actions = COMMANDS.flatMap(({ keys, run }) =>
        keys.filter(isEnabled).map((key) => [key, (event) => run(editor, event)]),
    );
    useShortcuts(Object.fromEntries(actions), useIsFocused());
}
