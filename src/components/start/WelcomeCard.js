import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../state/ServicesContext.js';
import useImport from '../../state/useImport.js';
import { layout, LIFT, RADIUS, themedStyles } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import Button from '../Button.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import PictureBox from '../PictureBox.js';
import SampleDialog from './SampleDialog.js';

const BEFORE = require('../../../assets/backgrounds/lemon-before.png');
const AFTER = require('../../../assets/backgrounds/lemon-after.png');

export default function WelcomeCard() {
    const { t } = useTranslation();
    const styles = useStyles();
    const { incoming } = useServices();
    const { fromPhotos, fromFiles } = useImport();
    const [showsSamples, setShowsSamples] = useState(false);
    const formFactor = useFormFactor();
    const isRoomy = ['tablet', 'desktop'].includes(formFactor);
    const isLandscape = formFactor === 'landscape';
    const sectionStyle = [styles.section, isLandscape && layout.fill];
    const side = isRoomy ? 140 : 100;

    return (
        <View style={[styles.card, isLandscape && styles.columns]}>
            <View style={sectionStyle}>
                <View
                    accessible
                    role="img"
                    aria-label={t('start.hero')}
                    style={[layout.row, layout.center]}
                >
                    <PictureBox source={BEFORE} side={side} />
                    <Icon name="arrow-right" />
                    <PictureBox source={AFTER} side={side} />
                </View>
                <Label kind="title" aria-level={2} centered>
                    {t('start.title')}
                </Label>
                <Label color="quiet" centered>
                    {t('start.subtitle')}
                </Label>
            </View>
            <View style={sectionStyle}>
                <Button
                    kind="primary"
                    icon="image-multiple"
                    label={t('start.photos')}
                    onPress={fromPhotos}
                />
                <Button icon="folder-outline" label={t('start.files')} onPress={fromFiles} />
                {incoming.takesDrops && isRoomy && (
                    <Label kind="small" color="quiet" centered>
                        {t('start.dropHint')}
                    </Label>
                )}
                <Button
                    kind="link"
                    label={t('start.sample')}
                    onPress={() => setShowsSamples(true)}
                />
            </View>
            {showsSamples && <SampleDialog onClose={() => setShowsSamples(false)} />}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    section: { gap: 12 },
    columns: { flexDirection: 'row', alignItems: 'center', gap: 24, paddingBottom: 24 },
    card: {
        gap: 16,
        padding: 24,
        paddingBottom: 12,
        borderRadius: RADIUS.card,
        backgroundColor: theme.card,
        boxShadow: LIFT,
    },
}));
