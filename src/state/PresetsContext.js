import noop from 'lodash/noop.js';
import { createContext, useContext, useEffect, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import i18n from '../locales/i18n.js';
import { useNotify } from './NoticeContext.js';
import createPresetKeeper from './presets/createPresetKeeper.js';
import { NO_PRESETS } from './presets/presetsRecord.js';
import presetsReducer from './presets/presetsReducer.js';
import { TEMPLATES } from './presets/templates.js';
import usePictureCleanUp from './presets/usePictureCleanUp.js';
import { useServices } from './ServicesContext.js';

const PresetsContext = createContext(null);

/**
 * Gives the user's `presets` by name, the `templates`, the `recent` of both, and the one `chosen`
 * for the next pictures; and `choose(preset)`, `change(...actions)` and `refresh()`.
 */
export const usePresets = () => useContext(PresetsContext);

const warning = (key) => ({ text: i18n.t(key), tone: 'warning' });

export function PresetsProvider({ children }) {
    const { t } = useTranslation();
    const { storage } = useServices();
    const notify = useNotify();
    const [state, dispatch] = useReducer(presetsReducer, NO_PRESETS);
    const keeper = useMemo(() => createPresetKeeper(dispatch, storage), [storage]);
    usePictureCleanUp();

    const actions = useMemo(
        () => ({
            choose: (preset) => dispatch({ type: 'choose', id: preset?.id }),
            change: (...changes) =>
                keeper.change(...changes).catch(() => notify(warning('presets.writeFailed'))),
            // Brings in what other windows have stored. A failure to read was told at launch.
            refresh: () => keeper.load().catch(noop),
        }),
        [keeper, notify],
    );

    useEffect(() => {
        keeper.load().catch(() => notify(warning('presets.readFailed')));
        const subscription = AppState.addEventListener('change', actions.refresh);
        return () => subscription.remove();
    }, [keeper, actions, notify]);

    const value = useMemo(() => {
        const presets = [...state.presets].sort((a, b) => a.name.localeCompare(b.name));
        const templates = TEMPLATES.map((look) => ({
            ...look,
            name: t(`templates.${look.template}.name`),
        }));
        const find = (wanted) => [...presets, ...templates].find(({ id }) => id === wanted);
        const recent = state.recent.map(find).filter(Boolean);
        return { ...actions, presets, templates, recent, chosen: find(state.chosenId) };
    }, [state, actions, t]);

    return <PresetsContext value={value}>{children}</PresetsContext>;
}
