import { useTranslation } from 'react-i18next';
import { useReportError } from '../../state/NoticeContext.js';
import { useServices } from '../../state/ServicesContext.js';
import useSubjectMasks, { useSubjectState } from '../../state/useSubjectMasks.js';
import Button from '../Button.js';

export default function AddModelButton({ label, onAdded, ...props }) {
    const { t } = useTranslation();
    const { files } = useServices();
    const { addModel } = useSubjectMasks();
    const isChanging = useSubjectState((state) => state.isChangingModel);
    const report = useReportError();

    async function pickModel() {
        const pick = await files.pickOne('.onnx');
        if (!pick) return;
        try {
            await addModel(pick.source);
            onAdded?.();
        } catch (error) {
            report(error, t('subject.couldNotAdd', { name: pick.name }));
        }
    }

    return (
        <Button
            {...props}
            label={isChanging ? t('subject.checking') : (label ?? t('subject.addModel'))}
            disabled={isChanging}
            onPress={pickModel}
        />
    );
}
