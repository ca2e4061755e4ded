import isEqual from 'lodash/isEqual.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { safeName } from '../../engine/formats/fileNames.js';
import { useNotify, useReportError } from '../NoticeContext.js';
import { usePresets } from '../PresetsContext.js';
import { useServices } from '../ServicesContext.js';
import { readPresetFile, writePresetFile } from './presetFile.js';
import presetPictures from './presetPictures.js';
import { createPreset } from './presetsReducer.js';

// An earlier import may have given it a number.
const isImportOf = (look) => (preset) =>
    [preset.name, preset.name.replace(/ \d+$/, '')].includes(look.name) &&
    isEqual(preset.pipeline, look.pipeline);

/** Presets into and out of files. Each call tells the user how it went. */
export default function usePresetFiles() {
    const { t } = useTranslation();
    const services = useServices();
    const { presets, change } = usePresets();
    const notify = useNotify();
    const report = useReportError();

    return useMemo(() => {
        const { files, destinations } = services;
        const pictures = presetPictures(services);

        /** Gives the file's presets, or none after a failure. */
        async function importFile({ name, source }) {
            try {
                const looks = await readPresetFile(await files.readBytes(source), pictures);
                const found = looks.map(
                    (look) => presets.find(isImportOf(look)) ?? createPreset(look),
                );
                change(...found.map((preset) => ({ type: 'add', preset })));
                notify({ text: t('presets.imported', { count: found.length }), tone: 'success' });
                return found;
            } catch (error) {
                report(error, t('presets.couldNotImport', { name: error.presetName || name }));
                return [];
            }
        }

        async function write(chosen) {
            const sink = await destinations.open(
                destinations.kinds.find((kind) => kind !== 'photos'),
            );
            if (!sink) return;
            const base = chosen.length === 1 ? chosen[0].name : t('presets.title');
            const name = await sink.write({
                name: `${safeName(base)}.json`,
                type: 'application/json',
                bytes: await writePresetFile(chosen, pictures),
            });
            await sink.close();
            notify({ text: t('presets.exported', { name }), tone: 'success' });
        }

        return {
            importFile,
            pickAndImport: () =>
                files.pickOne('application/json').then((pick) => pick && importFile(pick), report),
            exportFile: (chosen) => write(chosen).catch(report),
        };
    }, [t, services, presets, change, notify, report]);
}
