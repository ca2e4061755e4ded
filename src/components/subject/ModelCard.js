import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportError } from '../../state/NoticeContext.js';
import { useSubjectState, useSubjectStore } from '../../state/useSubjectMasks.js';
import { layout } from '../../styles/theme.js';
import { fileSize } from '../../utilities/measures.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Hint from '../Hint.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import AddModelDialog from './AddModelDialog.js';

const FAMILY_NAMES = { u2net: 'U²-Net', isnet: 'IS-Net' };

/** The Settings card that shows, replaces and removes the Subject model. */
export default function ModelCard() {
    const { t, i18n } = useTranslation();
    const { removeModel } = useSubjectStore();
    const model = useSubjectState((state) => state.model);
    const isChanging = useSubjectState((state) => state.isChangingModel);
    const reportError = useReportError();
    const [isAdding, setIsAdding] = useState(false);

    return (
        <Card title={t('subject.modelTitle')}>
            <View style={layout.wrap}>
                <View style={[layout.row, layout.grow, layout.shrink]}>
                    {model && <Icon name="check-circle" size={20} color="accent" />}
                    <Label style={layout.shrink}>
                        {model
                            ? t('subject.modelSummary', {
                                  family: FAMILY_NAMES[model.family],
                                  size: fileSize(model.byteCount, i18n),
                              })
                            : t('subject.noModel')}
                    </Label>
                </View>
                <View style={[layout.wrap, layout.shrink]}>
                    <Button
                        icon={model ? undefined : 'plus'}
                        label={t(model ? 'subject.replaceModel' : 'subject.addModel')}
                        onPress={() => setIsAdding(true)}
                    />
                    {model && (
                        <Button
                            label={t('subject.removeModel')}
                            disabled={isChanging}
                            onPress={() => removeModel().catch(reportError)}
                        />
                    )}
                </View>
            </View>
            <Hint>{t('subject.modelHint')}</Hint>
            {isAdding && <AddModelDialog onClose={() => setIsAdding(false)} />}
        </Card>
    );
}
