import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useImport from '../../state/useImport.js';
import { layout } from '../../styles/theme.js';
import { SAMPLES } from '../../utilities/samples.js';
import Dialog from '../Dialog.js';
import PictureTile from '../PictureTile.js';

export default function SampleDialog({ onClose }) {
    const { t } = useTranslation();
    const { fromSample } = useImport();

    function choose(sample) {
        onClose();
        fromSample(sample);
    }

    return (
        <Dialog title={t('start.sample')} onClose={onClose}>
            <View style={layout.wrap}>
                {SAMPLES.map((sample) => (
                    <PictureTile
                        key={sample.id}
                        label={t(`samples.${sample.id}`)}
                        source={sample.asset}
                        onPress={() => choose(sample)}
                    />
                ))}
            </View>
        </Dialog>
    );
}
