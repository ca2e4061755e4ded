import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportError } from '../../state/NoticeContext.js';
import useSubjectMasks, { useSubjectState } from '../../state/useSubjectMasks.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Hint from '../Hint.js';
import Label from '../Label.js';
import AddModelButton from './AddModelButton.js';

const FAMILY_NAMES = { u2net: 'U²-Net', isnet: 'IS-Net' };

export default function ModelCard() {
    const { t } = useTranslation();
    const { removeModel } = useSubjectMasks();
    const model = useSubjectState((state) => state.model);
    const report = useReportError();

    return (
        <Card title={t('subject.modelTitle')}>
            {model ? (
                <View style={layout.wrap}>
                    <Label style={layout.grow}>
                        {t('subject.model', {
                            family: FAMILY_NAMES[model.family],
                            megabytes: Math.ceil(model.byteCount / 1e6),
                        })}
                    </Label>
                    <AddModelButton label={t('subject.replaceModel')} />
                    <Button
                        label={t('subject.removeModel')}
                        onPress={() => removeModel().catch(report)}
                    />
                </View>
            ) : (
                <AddModelButton icon="plus" />
            )}
            <Hint>{t('subject.whichModel')}</Hint>
        </Card>
    );
}
